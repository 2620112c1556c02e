import { useTranslation } from 'react-i18next';
import { RecordHiddenBadge } from '@/features/moderation/hidden-badge';
import { WithRecord } from '@/features/shell/with-record';
import { SyncBadge } from '@/features/sync/sync-badge';
import { Row } from '@/ui/layout';
import { Badge } from '@/ui/notice';
import { MomentScreen } from './moment-screen';
import { Story } from './story';

export function EntryScreen() {
  const { t } = useTranslation();
  return (
    <WithRecord kind="entry">
      {(entry) => (
        <MomentScreen moment={entry}>
          <Story moment={entry} />
          <Row wrap>
            <Badge icon={entry.visibility} text={t(`entries.visibility-${entry.visibility}`)} />
            <SyncBadge record={entry} always />
            <RecordHiddenBadge id={entry.id} />
          </Row>
        </MomentScreen>
      )}
    </WithRecord>
  );
}
