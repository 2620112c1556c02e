import type { Moment } from '@doglife/journal/timeline/timeline';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthorOf } from '@/features/household/use-households';
import { useDogNames, useDogs } from '@/features/dogs/use-dogs';
import { PhotoCollage } from '@/features/photos/photo-collage';
import { RefusalBanner, SyncBadge } from '@/features/sync/sync-badge';
import { useFormat } from '@/i18n/format';
import { Card, Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/notice';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { RecordHiddenBadge } from '@/features/moderation/hidden-badge';

export const openMoment = ({ kind, id }: Moment) =>
  router.push(kind === 'walk' ? `/walks/${id}` : `/entries/${id}`);

/** An entry or walk in one dog's timeline. `children` go under the date. */
export function MomentCard({
  moment,
  dogId,
  children,
}: {
  moment: Moment;
  /** The dog whose timeline it is in. */
  dogId?: string;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useDogNames()(moment.dogIds.filter((id) => id !== dogId));
  const dog = useDogs()?.find(({ id }) => id === dogId);
  const details = [
    dog && format.age(dog, moment.date),
    names && (dog ? t('entries.with', { names }) : names),
    useAuthorOf()(moment),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card role="article">
      <PhotoCollage photos={moment.photos} />
      <Touchable
        label={null}
        style={{ padding: SPACE.l, gap: SPACE.s }}
        onPress={() => openMoment(moment)}
      >
        <Row wrap>
          <Text variant="heading" style={{ flexGrow: 1 }}>
            {format.day(moment.date)}
          </Text>
          {moment.otherTexts.length > 0 && <Badge icon="edit" text={t('entries.versions')} />}
          <RecordHiddenBadge id={moment.id} />
          <SyncBadge record={moment} />
        </Row>
        {children}
        {!!moment.text && <Text numberOfLines={5}>{moment.text}</Text>}
        {!!details && (
          <Text variant="caption" colour="inkSoft">
            {details}
          </Text>
        )}
      </Touchable>
      {!!moment.refusal && (
        <Column style={{ padding: SPACE.s, paddingTop: 0 }}>
          <RefusalBanner record={moment} />
        </Column>
      )}
    </Card>
  );
}
