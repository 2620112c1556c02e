import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { PAW_PATH } from './paw-path';
import { useColours } from './theme';

export type DrawingName = 'dog' | 'photos' | 'trail';

/** The line drawings of empty states. */
export function Drawing({ name, width = 180 }: { name: DrawingName; width?: number }) {
  const { ink, card, accent, accentWash } = useColours();
  const paw = (transform: string) => (
    <Path d={PAW_PATH} transform={transform} fill={accent} stroke="none" />
  );
  return (
    <Svg width={width} height={width * 0.8} viewBox="0 0 200 160" aria-hidden>
      <Circle cx={100} cy={82} r={72} fill={accentWash} />
      <G stroke={ink} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" fill={card}>
        {name === 'dog' && (
          <>
            <Path d="M100 34c-24 0-38 15-40 40-2 28 14 50 40 50s42-22 40-50c-2-25-16-40-40-40Z" />
            <Path
              d="M76 40C58 35 42 52 38 78c-2 14 4 22 12 20 11-3 14-18 17-32 2-10 5-19 9-26Z"
              fill={accent}
            />
            <Path
              d="M124 40c18-5 34 12 38 38 2 14-4 22-12 20-11-3-14-18-17-32-2-10-5-19-9-26Z"
              fill={accent}
            />
            <Path d="M93 105v6a7 7 0 0 0 14 0v-6l-7-3Z" fill={accent} />
            <Path d="M100 93v7c-3 7-14 7-17 0m17 0c3 7 14 7 17 0" fill="none" />
            <Ellipse cx={100} cy={88} rx={7} ry={4.5} fill={ink} />
            <Circle cx={84} cy={72} r={2.6} fill={ink} />
            <Circle cx={116} cy={72} r={2.6} fill={ink} />
          </>
        )}
        {name === 'photos' && (
          <>
            <Rect x={48} y={36} width={74} height={88} rx={7} transform="rotate(-12 85 80)" />
            <G transform="rotate(8 115 84)">
              <Rect x={78} y={38} width={76} height={92} rx={7} />
              <Path d="M92 116h34" />
              {paw('translate(91 52) scale(0.5)')}
            </G>
          </>
        )}
        {name === 'trail' && (
          <>
            <Path d="M140 108V78" />
            <Path d="M140 34c13 0 22 12 22 27s-10 24-22 24-22-9-22-24 9-27 22-27Z" />
            <Path d="M140 85V62m0 12 8-7M124 108h32" />
            {paw('translate(58 108) rotate(25) scale(0.24)')}
            {paw('translate(88 90) rotate(25) scale(0.24)')}
            {paw('translate(66 62) rotate(15) scale(0.24)')}
            {paw('translate(90 36) rotate(15) scale(0.24)')}
          </>
        )}
      </G>
    </Svg>
  );
}
