import type { PlaceFields } from '@doglife/domain/places/place';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/ui/chip';

type Rules = Pick<PlaceFields, 'sizeLimit' | 'indoorAllowed' | 'leashRequired'>;

export const answerOf = (rule: boolean | null) => (rule === null ? 'unknown' : rule ? 'yes' : 'no');

/** A place's dog rules, each of which may be left unknown. */
export function RuleFields({
  rules,
  onChange,
}: {
  rules: Rules;
  onChange: (change: Partial<Rules>) => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Choice
        label={t('places.sizeLimit')}
        options={['unknown', 'any', 'small', 'medium'] as const}
        labelOf={(option) => t(option === 'unknown' ? 'places.unknown' : `places.size-${option}`)}
        value={rules.sizeLimit ?? 'unknown'}
        onChange={(option) => onChange({ sizeLimit: option === 'unknown' ? null : option })}
      />
      {(['indoorAllowed', 'leashRequired'] as const).map((rule) => (
        <Choice
          key={rule}
          label={t(`places.${rule}`)}
          options={['unknown', 'yes', 'no'] as const}
          labelOf={(option) => t(`places.${option}`)}
          value={answerOf(rules[rule])}
          onChange={(option) =>
            onChange({ [rule]: option === 'unknown' ? null : option === 'yes' })
          }
        />
      ))}
    </>
  );
}
