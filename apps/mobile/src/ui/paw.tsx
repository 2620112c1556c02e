import Svg, { Path } from 'react-native-svg';
import { PAW_PATH } from './paw-path';
import { useColours } from './theme';
import type { Colour } from './tokens';

export function Paw({ size = 20, colour = 'accent' }: { size?: number; colour?: Colour }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={PAW_PATH} fill={useColours()[colour]} />
    </Svg>
  );
}
