import { listKeptHouseholds, storedHouseholds } from '@doglife/journal/account';
import { useTranslation } from 'react-i18next';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';
import { Choice } from '@/ui/chip';
import { Banner } from '@/ui/notice';
import { useHouseholds, useMemberName } from './use-households';

/** Where a new dog lives. Who keeps several households is asked, and a member of another's is told. */
export function HouseholdField({
  value,
  onChange,
}: {
  value?: string;
  onChange: (id: string) => void;
}) {
  const { t } = useTranslation();
  const { data: kept = [] } = useJournalQuery(
    ['kept-households'],
    [storedHouseholds.topic],
    listKeptHouseholds,
  );
  const { userId } = useJournal();
  const nameOf = useMemberName();
  const joined = useHouseholds()?.find(({ keeperId }) => keeperId !== userId);
  if (kept.length < 2)
    return (
      joined && (
        <Banner icon="household" text={t('household.ownDog', { name: nameOf(joined.keeperId) })} />
      )
    );
  const namesOf = (option: string) =>
    kept
      .find(({ id }) => id === option)
      ?.members.map(({ nickname }) => nickname)
      .join(', ') ?? '';
  return (
    <Choice
      label={t('household.livesWith')}
      options={kept.map(({ id }) => id)}
      labelOf={namesOf}
      value={value ?? kept[0]?.id ?? null}
      onChange={onChange}
    />
  );
}
