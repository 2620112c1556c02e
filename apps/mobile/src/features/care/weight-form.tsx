import { parseWeightKg, WEIGHT_UNITS } from '@doglife/domain/records/weight';
import { fail } from '@doglife/domain/result';
import { logWeight } from '@doglife/journal/care/weights';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { today } from '@/i18n/today';
import { usePreferences } from '@/preferences/preferences';
import { useJournal } from '@/session/journal-provider';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/chip';
import { DateField } from '@/ui/date-field';
import { Row } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import { useWeightFormat } from './use-weight-format';

/** The unit is chosen here too, since a phone's number pad cannot spell it. */
export function WeightForm({ dogId, onClose }: { dogId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const { unit } = useWeightFormat();
  const [typed, setTyped] = useState('');
  const [date, setDate] = useState(today);
  const save = async () =>
    date > today()
      ? fail({ code: 'future-date', field: 'date' })
      : logWeight(journal, dogId, date, parseWeightKg(typed, unit) ?? NaN);
  return (
    <>
      <TextField
        autoFocus
        label={t('care.weightIn', { unit })}
        inputMode="decimal"
        error={action.errorOf('date') ? undefined : action.error}
        value={typed}
        onChangeText={setTyped}
      />
      <Choice
        label={t('care.unit')}
        options={WEIGHT_UNITS}
        labelOf={(option) => t(`care.units-${option}`)}
        value={unit}
        onChange={(weightUnit) => usePreferences.setState({ weightUnit })}
      />
      <DateField
        label={t('entries.date')}
        error={action.errorOf('date')}
        value={date}
        onChange={(date) => setDate(date ?? '')}
      />
      <Row>
        <Button look="plain" label={t('common.cancel')} style={{ flexGrow: 1 }} onPress={onClose} />
        <Button
          label={t('common.save')}
          style={{ flexGrow: 1 }}
          onPress={() => action.run(save, onClose)}
        />
      </Row>
    </>
  );
}
