import type { ReactNode } from 'react';
import {
  ScrollView,
  type StyleProp,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { Labelled } from './field';
import { Row } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';
import { RADIUS, SPACE, TOUCH } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role: 'radio' | 'checkbox';
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, selected, leading, style, ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      aria-checked={selected}
      style={[styles.chip, !!leading && styles.led, style, selected && styles.selected]}
      {...props}
    >
      {leading}
      <Text variant="label" colour={selected ? 'accent' : 'ink'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

interface OneOf<Value> {
  label: string;
  value: Value | null;
  options: readonly Value[];
  labelOf: (value: Value) => string;
  onChange: (value: Value) => void;
}

type Key = string | number;

const radiosOf = <Value extends Key>(
  { value, options, labelOf, onChange }: OneOf<Value>,
  style?: StyleProp<ViewStyle>,
) =>
  options.map((option) => (
    <Chip
      key={option}
      role="radio"
      label={labelOf(option)}
      selected={option === value}
      style={style}
      onPress={() => onChange(option)}
    />
  ));

const LETTERS_PER_LINE = 30;
const WIDTH_FOR_FOUR = 375;

/** One of a few options, all in view in one track. Too many for a line make even columns. */
export function Segments<Value extends Key>(props: OneOf<Value>) {
  const styles = useStyles();
  const { options, labelOf } = props;
  const { width, fontScale } = useWindowDimensions();
  const isLong =
    options.map(labelOf).join('').length > LETTERS_PER_LINE ||
    (options.length === 4 && width / fontScale < WIDTH_FOR_FOUR);
  const columns = isLong && (options.length % 3 === 0 ? styles.third : styles.half);
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {radiosOf(props, [styles.segment, columns])}
    </View>
  );
}

/** Segments as a form's field. */
export function Choice<Value extends Key>({
  hint,
  error,
  ...props
}: OneOf<Value> & { hint?: string; error?: string }) {
  return (
    <Labelled label={props.label} hint={hint} error={error}>
      <Segments {...props} />
    </Labelled>
  );
}

/** A filter's options, in a line that scrolls through the screen's margins. */
export function ChipStrip<Value extends Key>(props: OneOf<Value> & { leading?: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {props.leading}
      <Row role="radiogroup" aria-label={props.label}>
        {radiosOf(props)}
      </Row>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ card, wash, line, accent, accentWash }) => ({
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
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: TOUCH / 2 + 2,
    backgroundColor: wash,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderColor: 'transparent',
    backgroundColor: 'transparent',
  },
  half: { minWidth: '49%' },
  third: { minWidth: '33%' },
  strip: { flexGrow: 0, marginHorizontal: -SPACE.l },
  stripContent: { paddingHorizontal: SPACE.l, gap: SPACE.s },
  selected: { borderColor: accent, backgroundColor: accentWash },
}));
