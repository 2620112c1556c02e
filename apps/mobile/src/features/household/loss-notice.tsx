import {
  acknowledgeLosses,
  listUntoldLosses,
  LOSS_TOPICS,
} from '@doglife/journal/households/lost-dogs';
import {
  acknowledgeOverruled,
  listOverruled,
  OVERRULED_TOPICS,
} from '@doglife/journal/households/overruled';
import type { Journal } from '@doglife/journal/journal';
import { useTranslation } from 'react-i18next';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { Banner } from '@/ui/notice';

/** Says why a dog, the others' part of her timeline, or a change to her has gone. */
export function LossNotice() {
  const lost = useJournalQuery(['untold-losses'], LOSS_TOPICS, listUntoldLosses);
  const overruled = useJournalQuery(['overruled'], OVERRULED_TOPICS, listOverruled);
  return (
    <>
      <DogsBanner text="noLongerShared" names={lost.data} acknowledge={acknowledgeLosses} />
      <DogsBanner text="overruled" names={overruled.data} acknowledge={acknowledgeOverruled} />
    </>
  );
}

interface DogsBannerProps {
  text: 'noLongerShared' | 'overruled';
  names: string[] | undefined;
  acknowledge: (journal: Journal) => Promise<void>;
}

function DogsBanner({ text, names, acknowledge }: DogsBannerProps) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  if (!names?.length) return null;
  return (
    <Banner
      icon="household"
      text={t(`household.${text}`, { names: names.join(', ') })}
      action={{
        label: t('household.understood'),
        onPress: () => action.run(() => acknowledge(journal)),
      }}
    />
  );
}
