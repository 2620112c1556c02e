import { METRES_PER_DEGREE, offsetM } from '@doglife/domain/geo/position';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useColours } from '../theme';
import { type MapProps, viewOf } from './shapes';

/** The route on plain paper, for a phone that has no map. */
export function Sketch(props: MapProps) {
  const { accent, ink } = useColours();
  const view = viewOf(props);
  if (!view) return null;
  const [width, height] = [view.lngSpan * Math.cos((view.lat * Math.PI) / 180), view.latSpan].map(
    (span) => span * METRES_PER_DEGREE,
  ) as [number, number];
  const unit = Math.max(width, height) / 100;
  return (
    <Svg width="100%" height="100%" viewBox={[-width / 2, -height / 2, width, height].join(' ')}>
      {props.lines.map((line, index) => (
        <Polyline
          key={index}
          points={line.map((point) => offsetM(view, point)).flatMap(({ x, y }) => [x, -y])}
          fill="none"
          stroke={accent}
          strokeWidth={unit * 1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {props.pins?.map(({ at }, index) => (
        <Circle
          key={index}
          cx={offsetM(view, at).x}
          cy={-offsetM(view, at).y}
          r={unit * 2}
          fill={ink}
        />
      ))}
    </Svg>
  );
}
