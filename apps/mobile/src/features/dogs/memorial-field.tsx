import { useTranslation } from 'react-i18next';
import { today } from '@/i18n/today';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/date-field';
import { Section } from '@/ui/section';

interface Props {
  name: string;
  value: string | null;
  error?: string;
  onChange: (diedOn: string | null) => void;
}

/** Out of the way until it is needed. */
export function MemorialField({ name, value, error, onChange }: Props) {
  const { t } = useTranslation();
  if (value === null)
    return (
      <Button
        look="plain"
        label={t('story.memorialStart', { name })}
        onPress={() => onChange(today())}
      />
    );
  return (
    <Section title={t('story.inMemory', { name })} message={t('story.memorialMessage')}>
      <DateField
        label={t('story.diedOn')}
        error={error}
        value={value}
        onChange={(date) => onChange(date ?? '')}
      />
      <Button look="plain" label={t('story.memorialUndo')} onPress={() => onChange(null)} />
    </Section>
  );
}
