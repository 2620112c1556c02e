import { useToday } from '@/i18n/today';
import type { DateFieldProps } from './date-field';
import { Labelled } from './field';
import { useColours } from './theme';
import { RADIUS, SPACE } from './tokens';

export function DateField({ label, value, mode = 'date', ahead, error, onChange }: DateFieldProps) {
  const { card, line, ink, danger } = useColours();
  const today = useToday();
  return (
    <Labelled label={label} error={error}>
      <input
        type={mode}
        aria-label={label}
        // Not `value`, which would wipe a date that is half typed.
        ref={(input) => void (input && value && input.value !== value && (input.value = value))}
        defaultValue={value ?? ''}
        max={mode === 'date' && !ahead ? today : undefined}
        onChange={({ target }) => onChange(target.value || null)}
        style={{
          height: 50,
          minWidth: 0,
          boxSizing: 'border-box',
          padding: `0 ${SPACE.l}px`,
          border: `1.5px solid ${error ? danger : line}`,
          borderRadius: RADIUS.field,
          background: card,
          color: ink,
          font: '17px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        }}
      />
    </Labelled>
  );
}
