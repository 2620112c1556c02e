import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useColours } from './theme';
import { type Colour, RADIUS, SPACE } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const LOOKS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'wash', ink: 'ink' },
  plain: { fill: null, ink: 'accent' },
  danger: { fill: 'wash', ink: 'danger' },
} satisfies Record<string, { fill: Colour | null; ink: Colour }>;

interface Props extends TouchableProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  large?: boolean;
  busy?: boolean;
}

export function Button({ label, look = 'primary', icon, large, busy, style, ...props }: Props) {
  const colours = useColours();
  const { fill, ink } = LOOKS[look];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      style={[
        styles.button,
        fill ? { backgroundColor: colours[fill] } : styles.plain,
        large && styles.large,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && <Icon name={icon} size={large ? 24 : 19} colour={ink} />
      )}
      <Text variant="label" colour={ink} centred style={large && styles.largeText}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  colour,
  style,
  ...props
}: TouchableProps & { label: string; icon: IconName; colour?: Colour }) {
  return (
    <Touchable style={[styles.icon, style]} {...props}>
      <Icon name={icon} size={24} colour={colour} />
    </Touchable>
  );
}

/** The screen's main action, floating over its list. */
export function Fab(props: { label: string; icon: IconName; onPress: () => void }) {
  return (
    <IconButton
      colour="onAccent"
      style={[styles.fab, { backgroundColor: useColours().accent }]}
      {...props}
    />
  );
}

/** The room that a list leaves at its end for a `Fab`. */
export const FAB_CLEARANCE = 96;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: 18,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.pill,
  },
  plain: { paddingHorizontal: SPACE.s },
  large: { minHeight: 60 },
  largeText: { fontSize: 18, lineHeight: 24 },
  icon: { alignItems: 'center', justifyContent: 'center' },
  fab: {
    position: 'absolute',
    right: SPACE.l,
    bottom: SPACE.l,
    width: 60,
    height: 60,
    borderRadius: RADIUS.pill,
    boxShadow: '0 6px 16px rgba(60, 25, 5, 0.3)',
  },
});
