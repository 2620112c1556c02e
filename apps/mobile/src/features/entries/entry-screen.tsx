import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDogNames } from '@/features/dogs/use-dogs';
import { WithRecord } from '@/features/shell/with-record';
import { RefusalBanner, SyncBadge } from '@/features/sync/sync-badge';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Story } from './story';
import { useAuthorOf, useIsMine } from '@/features/household/use-households';
import { RecordHiddenBadge } from '@/features/moderation/hidden-badge';

export function EntryScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const [isMine, authorOf] = [useIsMine(), useAuthorOf()];
  const namesOf = useDogNames();
  return (
    <WithRecord kind="entry">
      {(entry) => (
        <Screen
          right={
            isMine(entry) && (
              <Button
                look="plain"
                icon="edit"
                label={t('common.edit')}
                onPress={() => router.push(`/entries/${entry.id}/edit`)}
              />
            )
          }
          notice={<RefusalBanner record={entry} />}
        >
          <Column gap="s">
            <Text variant="label" colour="accent">
              {[namesOf(entry.dogIds), authorOf(entry)].filter(Boolean).join(' · ')}
            </Text>
            <Text variant="display" role="heading">
              {format.date(entry.date)}
            </Text>
            <Row wrap>
              <Badge icon={entry.visibility} text={t(`entries.visibility-${entry.visibility}`)} />
              <SyncBadge record={entry} always />
              <RecordHiddenBadge id={entry.id} />
            </Row>
          </Column>
          <Story moment={entry} />
        </Screen>
      )}
    </WithRecord>
  );
}
