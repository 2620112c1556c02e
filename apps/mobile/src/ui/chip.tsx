import type { ReactNode } from 'react';
import { Labelled } from './field';
import { Row } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';
import { RADIUS, SPACE } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role: 'radio' | 'checkbox';
  leading?: ReactNode;
}

export function Chip({ label, selected, leading, ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      aria-checked={selected}
      style={[styles.chip, !!leading && styles.led, selected && styles.selected]}
      {...props}
    >
      {leading}
      <Text variant="label" colour={selected ? 'accent' : 'ink'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoiceProps<Value> {
  label: string;
  value: Value | null;
  options: readonly Value[];
  labelOf: (value: Value) => string;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
}

/** One of a few options, all in view. */
export function Choice<Value extends string>({
  label,
  value,
  options,
  labelOf,
  onChange,
  hint,
  error,
}: ChoiceProps<Value>) {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labelOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Labelled>
  );
}

const useStyles = makeStyles(({ card, line, accent, accentWash }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    maxWidth: 260,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: line,
    backgroundColor: card,
  },
  led: { paddingLeft: 5 },
  selected: { borderColor: accent, backgroundColor: accentWash },
}));
