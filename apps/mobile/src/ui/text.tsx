import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { makeStyles } from './theme';
import type { Colour } from './tokens';

const serif = Platform.select({
  ios: 'ui-serif',
  android: 'serif',
  default:
    'ui-serif, "Iowan Old Style", Charter, Georgia, "Noto Serif", "Noto Serif CJK KR", serif',
});

const variants = StyleSheet.create({
  display: { fontFamily: serif, fontSize: 32, lineHeight: 39, fontWeight: '700' },
  title: { fontFamily: serif, fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontFamily: serif, fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 17, lineHeight: 25 },
  label: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19 },
  small: { fontSize: 13, lineHeight: 17, fontWeight: '600' },
  figure: { fontSize: 40, lineHeight: 48, fontWeight: '700', fontVariant: ['tabular-nums'] },
});

/** Already large, so the system's text size enlarges these less. */
const MAX_SCALE: Partial<Record<keyof typeof variants, number>> = {
  display: 1.4,
  title: 1.6,
  figure: 1.2,
};

const useInks = makeStyles((colours) =>
  Object.fromEntries(
    Object.entries(colours).map(([name, color]) => [name, { color, flexShrink: 1 }]),
  ),
);

interface Props extends TextProps {
  variant?: keyof typeof variants;
  colour?: Colour;
  centred?: boolean;
}

export function Text({ variant = 'body', colour = 'ink', centred, style, ...props }: Props) {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      style={[variants[variant], inks[colour], centred && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
