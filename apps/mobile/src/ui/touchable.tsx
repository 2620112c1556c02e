import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TOUCH } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Null leaves it to read the text inside. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Touchable({ label, style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label ?? undefined}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        disabled ? styles.disabled : pressed && styles.pressed,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.65 },
});
