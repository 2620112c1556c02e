import { daysBetween } from '@doglife/domain/local-date';
import type { Weight } from '@doglife/journal/care/weights';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { useFormat } from '@/i18n/format';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { useWeightFormat } from './use-weight-format';

const HEIGHT = 130;
const MARGIN = 8;

/** `weights` are newest first. Days are spaced evenly, so a gap in the record shows as one. */
export function WeightChart({ weights }: { weights: Weight[] }) {
  const { t } = useTranslation();
  const { accent, line } = useColours();
  const format = useFormat();
  const { weight } = useWeightFormat();
  const [width, setWidth] = useState(0);
  const kgs = weights.map(({ weightKg }) => weightKg);
  const low = Math.min(...kgs);
  const high = Math.max(...kgs);
  const last = weights[0]?.date ?? '';
  const first = weights.at(-1)?.date ?? '';
  const along = (part: number, whole: number, length: number) =>
    MARGIN + (whole > 0 ? part / whole : 0.5) * (length - 2 * MARGIN);
  const points = weights.map(
    ({ date, weightKg }) =>
      [
        along(daysBetween(first, date), daysBetween(first, last), width),
        along(high - weightKg, high - low, HEIGHT),
      ] as const,
  );
  const captions = (words: string[]) =>
    words.map((each, index) => (
      <Text key={index} variant="small" colour="inkSoft">
        {each}
      </Text>
    ));
  return (
    <Column
      accessible
      role="img"
      aria-label={t('care.chart', { low: weight(low), high: weight(high) })}
      gap="xs"
    >
      <Row style={{ alignItems: 'stretch' }}>
        <Column style={{ justifyContent: 'space-between' }}>
          {captions([weight(high), weight(low)])}
        </Column>
        <View
          style={{ flex: 1, height: HEIGHT }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg width={width} height={HEIGHT}>
            {[MARGIN, HEIGHT / 2, HEIGHT - MARGIN].map((y) => (
              <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={line} />
            ))}
            <Polyline
              points={points.join(' ')}
              fill="none"
              stroke={accent}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {points.slice(0, points.length > 24 ? 1 : undefined).map(([x, y], index) => (
              <Circle key={index} cx={x} cy={y} r={4} fill={accent} />
            ))}
          </Svg>
        </View>
      </Row>
      <Row style={{ justifyContent: 'space-between' }}>
        {captions([format.date(first), format.date(last)])}
      </Row>
    </Column>
  );
}
