import { useTranslation } from 'react-i18next';
import { cloud } from '@/platform/icloud';
import { Banner } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ExportSection } from './export-section';
import { ICloudSection } from './icloud-section';
import { ImportSection } from './import-section';

export function BackupScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.title')}>
      {cloud ? (
        <ICloudSection cloud={cloud} />
      ) : (
        <Banner icon="device" text={t('backup.noICloud')} />
      )}
      <ExportSection />
      <ImportSection />
    </Screen>
  );
}
