import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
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
        { minHeight: TOUCH, minWidth: TOUCH, opacity: disabled ? 0.45 : pressed ? 0.65 : 1 },
        style,
      ]}
      {...props}
    />
  );
}
