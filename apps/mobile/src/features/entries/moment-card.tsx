import type { Moment } from '@doglife/journal/timeline/timeline';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RecordHiddenBadge } from '@/features/moderation/hidden-badge';
import { PhotoCollage } from '@/features/photos/photo-collage';
import { RefusalBanner, SyncBadge } from '@/features/sync/sync-badge';
import { WalkLine } from '@/features/walks/walk-figures';
import { WalkRow } from '@/features/walks/walk-row';
import { Card, Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/notice';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { openMoment } from './open-moment';

/** A walk with no words or photos, and no refusal to explain. */
export const isBareWalk = (moment: Moment) =>
  moment.kind === 'walk' &&
  !moment.text &&
  !moment.refusal &&
  moment.photos.length + moment.otherTexts.length === 0;

interface Props {
  moment: Moment;
  day: string;
  details: string;
}

/** An entry or walk in a list. */
export function MomentCard({ moment, day, details }: Props) {
  if (moment.kind === 'walk' && isBareWalk(moment))
    return (
      <View role="article">
        <WalkRow walk={moment} details={details} />
      </View>
    );
  return (
    <Card role="article" style={styles.card}>
      <PhotoCollage photos={moment.photos} />
      <Touchable label={null} style={styles.words} onPress={() => openMoment(moment)}>
        <Row wrap>
          <Text variant="heading" style={styles.day}>
            {day}
          </Text>
          {moment.otherTexts.length > 0 && <VersionsBadge />}
          <RecordHiddenBadge id={moment.id} />
          <SyncBadge record={moment} />
        </Row>
        {moment.kind === 'walk' && <WalkLine walk={moment} />}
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

function VersionsBadge() {
  return <Badge icon="edit" text={useTranslation().t('entries.versions')} />;
}

const styles = StyleSheet.create({
  card: { marginVertical: SPACE.s },
  words: { padding: SPACE.l, gap: SPACE.s },
  day: { flexGrow: 1 },
});
