import type { Place } from '@doglife/domain/api/places';
import type { Category } from '@doglife/domain/places/place';
import { View } from 'react-native';
import { RemotePhoto } from '@/features/photos/remote-photo';
import { Icon, type IconName } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

const ICONS: Record<Category, IconName> = {
  cafe: 'cafe',
  restaurant: 'meal',
  park: 'places',
  lodging: 'lodging',
  vet: 'vet',
  other: 'neighbourhood',
};

/** A place's photo, or the sign of its kind, with the number of its pin. */
export function PlaceTile({ place, number }: { place: Place; number: number }) {
  const styles = useStyles();
  const [photo] = place.photos;
  return (
    <View style={[styles.tile, !photo && styles.centred]}>
      {photo ? (
        <RemotePhoto photo={photo} size="small" />
      ) : (
        <Icon name={ICONS[place.category]} size={26} colour="accent" />
      )}
      <View style={styles.number}>
        <Text variant="small" colour="onAccent" centred maxFontSizeMultiplier={1.2}>
          {number}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ accent, accentWash }) => ({
  tile: {
    width: 64,
    height: 64,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
    backgroundColor: accentWash,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  number: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderBottomRightRadius: 10,
    backgroundColor: accent,
  },
}));
