import { storedAccount, unsentLeave } from '@doglife/journal/account';
import {
  joinNeighbourhood,
  leaveNeighbourhood,
  storedHasAnswered,
} from '@doglife/journal/neighbourhood';
import { useTranslation } from 'react-i18next';
import { useKeptDogs } from '@/features/dogs/use-dogs';
import { currentPosition, locationAccess } from '@/platform/location';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';
import { useSession } from '@/session/session';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/chip';
import { Card, Row } from '@/ui/layout';
import { ErrorBanner } from '@/ui/notice';
import { Text } from '@/ui/text';

function useVisibility() {
  const journal = useJournal();
  const action = useAction();
  const isShown = useSession(({ account }) => !!account?.showInNeighbourhood);
  const join = () =>
    action.run(async () => {
      await locationAccess(true);
      return joinNeighbourhood(journal, await currentPosition());
    });
  return { action, isShown, join, leave: () => action.run(() => leaveNeighbourhood(journal)) };
}

/** Asks while a public dog is hidden. With `once`, only until it has been answered. */
export function OptInCard({ once }: { once?: boolean }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const { action, isShown, join } = useVisibility();
  const dog = useKeptDogs()?.find(({ visibility, diedOn }) => visibility === 'public' && !diedOn);
  const { data: hasAnswered } = useJournalQuery(['answered'], [storedHasAnswered.topic], (db) =>
    storedHasAnswered.read(db),
  );
  if (!dog || isShown || (once && hasAnswered !== null)) return null;
  return (
    <Card padded gap="s">
      <Text variant="heading">{t('neighbours.askTitle', { name: dog.name })}</Text>
      <Text variant="caption" colour="inkSoft">
        {t('neighbours.askMessage')}
      </Text>
      <ErrorBanner text={action.error} />
      <Row wrap>
        <Button
          look="secondary"
          label={t('neighbours.show')}
          busy={action.isBusy}
          style={{ flexGrow: 1 }}
          onPress={join}
        />
        {once && (
          <Button
            look="plain"
            label={t('neighbours.notNow')}
            style={{ flexGrow: 1 }}
            onPress={() =>
              action.run(() => journal.write((tx) => storedHasAnswered.write(tx, true)))
            }
          />
        )}
      </Row>
    </Card>
  );
}

export function VisibilityChoice() {
  const { t } = useTranslation();
  const { action, isShown, join, leave } = useVisibility();
  const { data: isLeaving } = useJournalQuery(
    ['leaving'],
    [unsentLeave.topic, storedAccount.topic],
    (db) => unsentLeave.read(db),
  );
  return (
    <Choice
      label={t('neighbours.visibility')}
      options={['shown', 'hidden'] as const}
      labelOf={(option) => t(`neighbours.visibility-${option}`)}
      hint={t(isLeaving ? 'neighbours.leaving' : 'neighbours.askMessage')}
      error={action.error}
      value={isShown ? 'shown' : 'hidden'}
      onChange={(option) => (option === 'shown' ? join() : leave())}
    />
  );
}
