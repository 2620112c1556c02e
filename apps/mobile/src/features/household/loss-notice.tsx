import {
  acknowledgeLosses,
  listUntoldLosses,
  LOSS_TOPICS,
} from '@doglife/journal/households/lost-dogs';
import { useTranslation } from 'react-i18next';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { Banner } from '@/ui/notice';

/** Says why a dog, or the others' part of her timeline, has gone. */
export function LossNotice() {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const { data: names } = useJournalQuery(['untold-losses'], LOSS_TOPICS, listUntoldLosses);
  if (!names?.length) return null;
  return (
    <Banner
      icon="household"
      text={t('household.noLongerShared', { names: names.join(', ') })}
      action={{
        label: t('household.understood'),
        onPress: () => action.run(() => acknowledgeLosses(journal)),
      }}
    />
  );
}
