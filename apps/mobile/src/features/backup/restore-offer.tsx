import {
  findBackups,
  RESTORE_OFFER_TOPICS,
  settleBackups,
} from '@doglife/journal/backup/other-installs';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { cloud } from '@/platform/icloud';
import { useJournal } from '@/session/journal-provider';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Banner } from '@/ui/notice';
import { Section } from '@/ui/section';
import { useFormerAccount } from './use-former-account';

/** iCloud lists files late after an install, so it is asked at doubling waits, for over two hours. */
const LOOKS = 14;

export function RestoreOffer() {
  const { t } = useTranslation();
  const journal = useJournal();
  const { data: ids } = useQuery({
    queryKey: ['backups'],
    queryFn: () => (cloud ? findBackups(journal, cloud).catch(() => []) : []),
    enabled: !!cloud,
    refetchInterval: ({ state }) =>
      !state.data?.length && state.dataUpdateCount < LOOKS && 500 * 2 ** state.dataUpdateCount,
    meta: { topics: RESTORE_OFFER_TOPICS },
  });
  const former = useFormerAccount();
  if (former)
    return (
      <Banner
        icon="device"
        text={t('backup.formerFound')}
        action={{ label: t('entries.review'), onPress: () => router.push('/backup') }}
      />
    );
  if (!ids?.length) return null;
  return (
    <Section title={t('backup.foundTitle')} message={t('backup.foundMessage')}>
      <Row wrap>
        <Button
          label={t('backup.restore')}
          style={{ flexGrow: 1 }}
          onPress={() => router.push('/backup?restore=1')}
        />
        <Button
          look="plain"
          label={t('neighbours.notNow')}
          style={{ flexGrow: 1 }}
          onPress={() => void settleBackups(journal, ids).catch(journal.reportError)}
        />
      </Row>
    </Section>
  );
}
