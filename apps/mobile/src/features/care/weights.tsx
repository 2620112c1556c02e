import { parseWeightKg } from '@doglife/domain/records/weight';
import { fail } from '@doglife/domain/result';
import { deleteWeight, listWeights, logWeight, type Weight } from '@doglife/journal/care/weights';
import type { Dog } from '@doglife/journal/dogs/dogs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthorOf, useIsMine } from '@/features/household/use-households';
import { useFormat } from '@/i18n/format';
import { today } from '@/i18n/today';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { Button, IconButton } from '@/ui/button';
import { DateField } from '@/ui/date-field';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Confirm } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { useWeightFormat } from './use-weight-format';
import { WeightChart } from './weight-chart';

const LISTED = 5;

export function Weights({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const [journal, action, format, isMine, authorOf] = [
    useJournal(),
    useAction(),
    useFormat(),
    useIsMine(),
    useAuthorOf(),
  ];
  const { unit, weight } = useWeightFormat();
  const { data: weights = [] } = useJournalQuery(['weights', dog.id], ['weight'], (db) =>
    listWeights(db, dog.id),
  );
  const [form, setForm] = useState<{ typed: string; date: string } | null>(null);
  const [listed, setListed] = useState(LISTED);
  const [doomed, setDoomed] = useState<Weight | null>(null);
  const save = async ({ typed, date }: NonNullable<typeof form>) =>
    date > today()
      ? fail({ code: 'future-date', field: 'date' })
      : logWeight(journal, dog.id, date, parseWeightKg(typed, unit) ?? NaN);
  return (
    <Section
      title={t('care.weight')}
      message={weights.length === 0 ? t('care.noWeights') : undefined}
    >
      {weights.length > 1 && <WeightChart weights={weights} />}
      {form ? (
        <>
          <TextField
            autoFocus
            label={t('care.weightIn', { unit })}
            inputMode="decimal"
            error={action.errorOf('date') ? undefined : action.error}
            value={form.typed}
            onChangeText={(typed) => setForm({ ...form, typed })}
          />
          <DateField
            label={t('entries.date')}
            error={action.errorOf('date')}
            value={form.date}
            onChange={(date) => setForm({ ...form, date: date ?? '' })}
          />
          <Button
            label={t('common.save')}
            onPress={() =>
              action.run(
                () => save(form),
                () => setForm(null),
              )
            }
          />
        </>
      ) : (
        <Button
          look="secondary"
          icon="weight"
          label={t('care.addWeight')}
          onPress={() => setForm({ typed: '', date: today() })}
        />
      )}
      <Column>
        {weights.slice(0, listed).map((each) => (
          <ListRow
            key={each.id}
            title={weight(each.weightKg)}
            detail={[format.day(each.date), authorOf(each)].filter(Boolean).join(' · ')}
            trailing={
              isMine(each) && (
                <IconButton
                  icon="remove"
                  colour="inkSoft"
                  label={t('care.deleteWeight', { weight: weight(each.weightKg) })}
                  onPress={() => setDoomed(each)}
                />
              )
            }
          />
        ))}
      </Column>
      {weights.length > listed && (
        <Button look="plain" label={t('care.more')} onPress={() => setListed(listed * 4)} />
      )}
      {doomed && (
        <Confirm
          destructive
          title={t('care.deleteWeight', { weight: weight(doomed.weightKg) })}
          message={format.date(doomed.date)}
          action={t('common.delete')}
          onClose={() => setDoomed(null)}
          onConfirm={() => action.run(() => deleteWeight(journal, doomed))}
        />
      )}
    </Section>
  );
}
