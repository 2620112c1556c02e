import {
  discardFailedWrite,
  type FailedWrite,
  retryRecord,
} from '@doglife/journal/sync/failed-writes';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PhotoCollage } from '@/features/photos/photo-collage';
import { DeleteButton } from '@/features/shell/delete-button';
import { useProblemText } from '@/i18n/problems';
import { useJournal } from '@/session/journal-provider';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Card, Column } from '@/ui/layout';
import { ErrorBanner } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { useFailedWrites } from './sync-notices';

export function UnsentScreen() {
  const { t } = useTranslation();
  const writes = useFailedWrites();
  return (
    <Screen title={t('entries.unsent')}>
      {writes?.length === 0 && (
        <EmptyState
          drawing="dog"
          title={t('entries.allSentTitle')}
          message={t('entries.allSentMessage')}
        />
      )}
      {writes?.map((write) => (
        <UnsentCard key={write.recordId} write={write} />
      ))}
    </Screen>
  );
}

function UnsentCard({ write }: { write: FailedWrite }) {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const journal = useJournal();
  const action = useAction();
  return (
    <Card>
      <PhotoCollage photos={write.photos} />
      <Column gap="m" style={{ padding: SPACE.l }}>
        {!!write.text && <Text selectable>{write.text}</Text>}
        <ErrorBanner text={action.error ?? problemText({ code: write.reason })} />
        {write.canRetry ? (
          <Button
            icon="retry"
            label={t('common.retry')}
            onPress={() => action.run(() => retryRecord(journal, write.recordId))}
          />
        ) : (
          <Button
            label={t('entries.keep')}
            onPress={() => router.push(`/entries/new?unsent=${write.recordId}`)}
          />
        )}
        <DeleteButton
          label={t('common.discard')}
          confirmLabel={t('common.discard')}
          title={t('entries.discardTitle')}
          message={t('entries.discardMessage')}
          remove={() => discardFailedWrite(journal, write.recordId)}
        />
      </Column>
    </Card>
  );
}
