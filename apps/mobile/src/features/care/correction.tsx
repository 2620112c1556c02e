import { localDateAt, localTimeAt } from '@doglife/domain/local-date';
import { type Care, correctCare, undoCare } from '@doglife/journal/care/care';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal } from '@/session/journal-provider';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/date-field';
import { Column, Row } from '@/ui/layout';
import { SPACE } from '@/ui/tokens';

/** Moves a care record to another time, or deletes it. */
export function Correction({ care, onDone }: { care: Care; onDone: () => void }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const [when, setWhen] = useState({ date: localDateAt(care.at), time: localTimeAt(care.at) });
  return (
    <Column gap="s" style={{ paddingVertical: SPACE.m }}>
      <DateField
        mode="time"
        label={t('care.time')}
        error={action.errorOf('date') ? undefined : action.error}
        value={when.time}
        onChange={(time) => setWhen({ ...when, time: time ?? '' })}
      />
      <DateField
        label={t('care.day')}
        error={action.errorOf('date')}
        value={when.date}
        onChange={(date) => setWhen({ ...when, date: date ?? '' })}
      />
      <Row>
        <Button
          look="danger"
          label={t('common.delete')}
          style={{ flexGrow: 1 }}
          onPress={() => action.run(() => undoCare(journal, [care.id]))}
        />
        <Button
          label={t('common.save')}
          style={{ flexGrow: 1 }}
          onPress={() => action.run(() => correctCare(journal, care, when), onDone)}
        />
      </Row>
    </Column>
  );
}
