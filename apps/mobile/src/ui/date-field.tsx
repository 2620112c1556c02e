import { instantOf, localDateAt, localTimeAt, noonOf } from '@doglife/domain/local-date';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/i18n/today';
import { Button } from './button';
import { SelectField } from './select-field';
import { Sheet } from './sheet';
import { useColours } from './theme';

export interface DateFieldProps {
  label: string;
  /** `YYYY-MM-DD` for a date, and `HH:MM` for a time. */
  value: string | null;
  mode?: 'date' | 'time';
  optional?: boolean;
  /** Lets a date be in the future. */
  ahead?: boolean;
  error?: string;
  onChange: (value: string | null) => void;
}

/** The system's own picker: a dialog on Android, and in a sheet on iOS. */
export function DateField({
  label,
  value,
  mode = 'date',
  optional,
  ahead,
  error,
  onChange,
}: DateFieldProps) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { accent } = useColours();
  const [picked, setPicked] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const stored = value === null ? null : isDate ? noonOf(value) : new Date(instantOf(today, value));

  const close = () => setPicked(null);
  const finish = (date: Date | null) => {
    close();
    onChange(date && (isDate ? localDateAt : localTimeAt)(date.getTime()));
  };
  // The picker compares instants, and holds a day as its noon.
  const shared = {
    mode,
    maximumDate: isDate && !ahead ? new Date(`${today}T23:59:59`) : undefined,
  };
  return (
    <>
      <SelectField
        label={label}
        value={value && stored && (isDate ? format.date(value) : format.time(stored.getTime()))}
        placeholder={t('common.notSet')}
        error={error}
        onPress={() => setPicked(stored ?? new Date())}
      />
      {picked && Platform.OS === 'android' && (
        <DateTimePicker
          {...shared}
          value={picked}
          neutralButton={optional ? { label: t('common.clear') } : undefined}
          onValueChange={(_, date) => finish(date)}
          onNeutralButtonPress={() => finish(null)}
          onDismiss={close}
        />
      )}
      {picked && Platform.OS === 'ios' && (
        <Sheet title={label} onClose={close}>
          <DateTimePicker
            {...shared}
            value={picked}
            display={isDate ? 'inline' : 'spinner'}
            locale={i18n.language}
            accentColor={accent}
            style={{ alignSelf: 'center' }}
            onValueChange={(_, date) => setPicked(date)}
          />
          <Button label={t('common.done')} onPress={() => finish(picked)} />
          {optional && (
            <Button look="plain" label={t('common.clear')} onPress={() => finish(null)} />
          )}
        </Sheet>
      )}
    </>
  );
}
