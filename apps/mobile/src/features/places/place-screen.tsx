import { listReviews, type Place } from '@doglife/domain/api/places';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ReplyCard } from '@/features/community/reply-card';
import { SHARED_TOPICS } from '@/features/community/use-contribution';
import { HiddenBadge } from '@/features/moderation/hidden-badge';
import { ItemMenu } from '@/features/moderation/item-menu';
import { PhotoCollage } from '@/features/photos/photo-collage';
import { RemotePhoto } from '@/features/photos/remote-photo';
import { RemoteList, StaleNotice } from '@/features/shell/remote-list';
import { WithRemote } from '@/features/shell/with-remote';
import { openDirections } from '@/platform/directions';
import { useRemote } from '@/session/remote';
import { Button } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { RouteMap } from '@/ui/map/map';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { answerOf } from './rule-fields';
import { Stars } from './stars';
import { isStarter, usePlace, useRatingText } from './use-places';

export function PlaceScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const remote = usePlace();
  const reviews = useRemote(
    ['reviews', id],
    ({ api }, after) => api.call(listReviews, { id, after }),
    { topics: SHARED_TOPICS, nextOf: ({ next }) => next },
  );
  const review = () => router.push(`/places/${id}/review`);
  return (
    <WithRemote remote={remote}>
      {(place) => (
        <Screen
          hasList
          right={
            <ItemMenu type="place" item={place} onEdit={() => router.push(`/places/${id}/edit`)} />
          }
          notice={<StaleNotice remote={remote} />}
          footer={
            <Row wrap>
              <Button
                look="secondary"
                icon="edit"
                label={t(place.myReview ? 'places.editReview' : 'places.review')}
                style={{ flexGrow: 1 }}
                onPress={review}
              />
              <Button
                icon="directions"
                label={t('places.directions')}
                style={{ flexGrow: 1 }}
                onPress={() => void openDirections(place).catch(console.warn)}
              />
            </Row>
          }
        >
          <RemoteList
            remote={reviews}
            items={reviews.pages?.flatMap((page) => page?.items ?? [])}
            header={<PlaceFacts place={place} />}
            empty={<Text colour="inkSoft">{t('places.noReviews')}</Text>}
            renderItem={({ item }) => (
              <ReplyCard type="review" item={item} onEdit={review}>
                <Stars rating={item.rating} />
                {!!item.text && <Text selectable>{item.text}</Text>}
              </ReplyCard>
            )}
          />
        </Screen>
      )}
    </WithRemote>
  );
}

function PlaceFacts({ place }: { place: Place }) {
  const { t } = useTranslation();
  const at = { lat: place.lat, lng: place.lng };
  const size =
    place.maxWeightKg === null
      ? t(place.sizeLimit ? `places.size-${place.sizeLimit}` : 'places.unknown')
      : t('places.upToKg', { kg: Math.round(place.maxWeightKg) });
  const rules = [
    [t('places.sizeLimit'), size],
    [t('places.indoorAllowed'), t(`places.${answerOf(place.indoorAllowed)}`)],
    [t('places.leashRequired'), t(`places.${answerOf(place.leashRequired)}`)],
  ];
  return (
    <Column gap="m" style={{ paddingBottom: SPACE.s }}>
      <Text
        variant="label"
        colour="accent"
      >{`${t(`places.category-${place.category}`)} · ${useRatingText()(place)}`}</Text>
      <Text variant={place.name.length > 20 ? 'title' : 'display'} role="heading" selectable>
        {place.name}
      </Text>
      {place.isHidden && <HiddenBadge />}
      {!!place.address && <Text selectable>{place.address}</Text>}
      <Card>
        <PhotoCollage photos={place.photos} Picture={RemotePhoto} />
        <Column style={{ height: 140 }}>
          <RouteMap
            label={t('places.map')}
            lines={[]}
            around={{ at, spanM: 400 }}
            pins={[{ at, text: place.name }]}
          />
        </Column>
      </Card>
      <Card padded gap="s">
        {rules.map(([name, value]) => (
          <Row key={name} style={{ justifyContent: 'space-between' }}>
            <Text colour="inkSoft">{name}</Text>
            <Text variant="label">{value}</Text>
          </Row>
        ))}
      </Card>
      {place.isFromFormerMember && (
        <Text variant="caption" colour="inkSoft">
          {t('household.addedByFormer')}
        </Text>
      )}
      {isStarter(place.id) && (
        <Text variant="caption" colour="inkSoft">
          {t('places.credit')}
        </Text>
      )}
      <Text variant="heading">{t('places.reviews')}</Text>
    </Column>
  );
}
