import { METRES_PER_DEGREE, offsetM, type Position } from '@doglife/domain/geo/position';

interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

interface Pin {
  at: Position;
  text: string;
  onPress?: () => void;
}

export interface MapProps {
  label: string;
  /** A line may grow at its end between renders. */
  lines: Position[][];
  pins?: Pin[];
  /** Shows this much around a point, whatever is drawn. */
  around?: { at: Position; spanM: number };
  onPick?: (at: Position) => void;
  /** Reports the centre after the map has moved. */
  onMoved?: (centre: Position) => void;
  /** Rectangles in outline. Those with a text are shaded and labelled. */
  areas?: { bounds: Bounds; text?: string }[];
  /** Keeps the map on this position, where otherwise it shows all the lines. */
  follow?: Position | null;
}

const PIECE_POINTS = 200;
const MIN_SPAN_M = 150;

/** Lines cut into short pieces, so that a new point redraws one piece and not the whole walk. */
export function piecesOf(lines: Position[][]) {
  return lines.flatMap((line, index) =>
    Array.from({ length: Math.ceil((line.length - 1) / PIECE_POINTS) }, (_, piece) => {
      const from = piece * PIECE_POINTS;
      const to = Math.min(line.length, (piece + 1) * PIECE_POINTS + 1);
      return {
        key: `${index} ${from} ${to} ${line[from]?.lat}`,
        points: () => line.slice(from, to),
      };
    }),
  );
}

/** Each area's corners. Past the antimeridian they go on counting, so the areas stay side by side. */
export function outlinesOf({ areas = [] }: MapProps) {
  const start = areas[0]?.bounds.west ?? 0;
  return areas.map(({ bounds: { south, west, north, east }, text }) => {
    const shift = Math.round((start - west) / 360) * 360;
    const corners = [
      [south, west],
      [south, east],
      [north, east],
      [north, west],
    ] as const;
    return {
      text,
      corners: corners.map(([lat, lng]) => ({ lat, lng: lng + shift })),
      centre: { lat: (south + north) / 2, lng: (west + east) / 2 + shift },
    };
  });
}

export const pinsOf = (props: MapProps): Pin[] => [
  ...(props.pins ?? []),
  ...outlinesOf(props).flatMap(({ centre, text }) => (text ? [{ at: centre, text }] : [])),
];

/** The area to show, with a margin, as a centre and spans in degrees. */
export function viewOf(props: MapProps) {
  const { lines, follow, around } = props;
  const centre = around?.at ?? follow;
  const margin = props.areas ? 1.05 : 1.3;
  const points = centre
    ? [centre]
    : [...lines.flat(), ...outlinesOf(props).flatMap(({ corners }) => corners)];
  const [origin] = points;
  if (!origin) return null;
  const offsets = points.map((point) => offsetM(origin, point));
  const extent = (axis: 'x' | 'y', metresPerDegree: number) => {
    const [min, max] = [Math.min, Math.max].map((pick) =>
      offsets.reduce((most, offset) => pick(most, offset[axis]), 0),
    ) as [number, number];
    return {
      middle: (min + max) / 2 / metresPerDegree,
      span:
        Math.max((max - min) * margin, around?.spanM ?? MIN_SPAN_M * (follow ? 3 : 1)) /
        metresPerDegree,
    };
  };
  const north = extent('y', METRES_PER_DEGREE);
  const east = extent('x', METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180));
  return {
    lat: origin.lat + north.middle,
    lng: origin.lng + east.middle,
    latSpan: north.span,
    lngSpan: east.span,
  };
}
