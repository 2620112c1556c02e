import type { Position } from '@doglife/domain/geo/position';
import type { Point } from '@doglife/domain/walks/line';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { Card } from '@/ui/layout';
import { RouteMap } from '@/ui/map/map';

interface Props {
  lines: Point[][];
  marks?: { type: string; at: number }[];
  follow?: Position | null;
  style?: ViewStyle;
}

/** A mark stores only its time. Where that was is looked up here, on the device with the route. */
function positionAt(lines: Point[][], t: number): Point | undefined {
  const line = lines.findLast(([first]) => first && first.t <= t) ?? lines[0] ?? [];
  let low = 0;
  let high = line.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((line[middle]?.t ?? 0) <= t) low = middle;
    else high = middle - 1;
  }
  return line[low];
}

export function WalkMap({ lines, marks = [], follow, style = { height: 240 } }: Props) {
  const { t } = useTranslation();
  const pins = marks.flatMap(({ type, at }) => {
    const position = positionAt(lines, at);
    return position && (type === 'pee' || type === 'poop' || type === 'photo')
      ? [{ at: position, text: t(`walks.${type}`) }]
      : [];
  });
  return (
    <Card style={style}>
      <RouteMap label={t('walks.route')} lines={lines} pins={pins} follow={follow} />
    </Card>
  );
}
