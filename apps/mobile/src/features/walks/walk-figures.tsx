import type { WalkTotals } from '@doglife/domain/walks/rules';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { clock, useWalkFormat } from './use-walk-format';

/** A walk's totals in a line of a card. */
export function WalkLine({ walk }: { walk: WalkTotals }) {
  return (
    <Row>
      <Icon name="walk" size={20} colour="accent" />
      <Text variant="label" colour="accent">
        {useWalkFormat().totals(walk)}
      </Text>
    </Row>
  );
}

/** A walk's totals in large numbers. */
export function WalkFigures({
  distanceM,
  activeSeconds,
  sniffSeconds,
}: WalkTotals & { sniffSeconds: number }) {
  const { t } = useTranslation();
  const figures = [
    [t('walks.distance'), useWalkFormat().distance(distanceM)],
    [t('walks.time'), clock(activeSeconds)],
  ];
  return (
    <Column gap="xs">
      <Row wrap style={{ justifyContent: 'space-between' }}>
        {figures.map(([label, value]) => (
          <Column key={label}>
            <Text variant="small" colour="inkSoft">
              {label}
            </Text>
            <Text variant="figure">{value}</Text>
          </Column>
        ))}
      </Row>
      {sniffSeconds > 0 && (
        <Text
          variant="caption"
          colour="inkSoft"
        >{`${t('walks.sniffing')} ${clock(sniffSeconds)}`}</Text>
      )}
    </Column>
  );
}
