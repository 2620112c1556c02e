import type { Walk } from '@doglife/journal/walks/walks';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDogNames } from '@/features/dogs/use-dogs';
import { Row } from '@/ui/layout';
import { Badge, Banner } from '@/ui/notice';
import { Text } from '@/ui/text';
import type { LoadedOuting } from './use-outing';
import { WalkFigures } from './walk-figures';
import { WalkMap } from './walk-map';

/** A finished walk's numbers, route and marks. */
export function WalkOverview({ walk, outing }: { walk: Walk; outing: LoadedOuting }) {
  const { t } = useTranslation();
  const namesOf = useDogNames();
  const tallies = outing.dogIds
    .flatMap((dogId) =>
      (['pee', 'poop'] as const).map((type) => ({
        dogId,
        type,
        count: outing.marks.filter((mark) => mark.type === type && mark.dogIds.includes(dogId))
          .length,
      })),
    )
    .filter(({ count }) => count > 0);
  return (
    <>
      <WalkFigures {...walk} />
      {outing.trim && (
        <Banner
          icon="trim"
          text={t('walks.trimOffer')}
          action={{ label: t('walks.trim'), onPress: () => router.push(`/walks/${walk.id}/trim`) }}
        />
      )}
      {outing.lines.length > 0 && <WalkMap lines={outing.lines} marks={outing.pins} />}
      {!outing.track && (
        <Text variant="caption" colour="inkSoft">
          {t('walks.noRoute')}
        </Text>
      )}
      {tallies.length > 0 && (
        <Row wrap>
          {tallies.map(({ dogId, type, count }) => (
            <Badge
              key={dogId + type}
              icon={type}
              text={`${t('walks.markFor', { mark: t(`walks.${type}`), name: namesOf([dogId]) })} × ${count}`}
            />
          ))}
        </Row>
      )}
    </>
  );
}
