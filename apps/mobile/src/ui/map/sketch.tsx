import { METRES_PER_DEGREE, offsetM, type Position } from '@doglife/domain/geo/position';
import Svg, { Polygon, Polyline, Text } from 'react-native-svg';
import { useColours } from '../theme';
import { type MapProps, outlinesOf, pinsOf, viewOf } from './shapes';

/** The same shapes on plain paper, for a phone that has no map. */
export function Sketch(props: MapProps) {
  const { accent, ink } = useColours();
  const view = viewOf(props);
  if (!view) return null;
  const [width, height] = [view.lngSpan * Math.cos((view.lat * Math.PI) / 180), view.latSpan].map(
    (span) => span * METRES_PER_DEGREE,
  ) as [number, number];
  const flat = (points: Position[]) =>
    points.map((point) => offsetM(view, point)).flatMap(({ x, y }) => [x, -y]);
  const unit = Math.max(width, height) / 100;
  return (
    <Svg width="100%" height="100%" viewBox={[-width / 2, -height / 2, width, height].join(' ')}>
      {props.lines.map((line, index) => (
        <Polyline
          key={index}
          points={flat(line)}
          fill="none"
          stroke={accent}
          strokeWidth={unit * 1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {outlinesOf(props).map(({ corners, text }, index) => (
        <Polygon
          key={index}
          points={flat(corners)}
          stroke={accent}
          strokeWidth={unit / 4}
          fill={accent}
          fillOpacity={text ? 0.25 : 0}
        />
      ))}
      {pinsOf(props).map(({ at, text }, index) => (
        <Text
          key={index}
          x={offsetM(view, at).x}
          y={-offsetM(view, at).y}
          fontSize={unit * 4}
          textAnchor="middle"
          fill={ink}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
}
