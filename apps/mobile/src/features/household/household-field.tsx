import { listKeptHouseholds, storedHouseholds } from '@doglife/journal/account';
import { useTranslation } from 'react-i18next';
import { useJournalQuery } from '@/session/queries';
import { Choice } from '@/ui/chip';

/** Where a new dog lives. Only someone who keeps several households is asked. */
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
  if (kept.length < 2) return null;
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
