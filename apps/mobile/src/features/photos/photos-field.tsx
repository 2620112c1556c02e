import type { PhotoRef } from '@doglife/domain/photo';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Banner, ErrorBanner } from '@/ui/notice';
import { useColours } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { Photo } from './photo';
import type { PhotoPicker } from './use-photo-picker';

export function PhotoButtons({ picker }: { picker: PhotoPicker }) {
  const { t } = useTranslation();
  const shared = {
    look: 'secondary',
    disabled: picker.isBusy || !picker.hasRoom,
    style: styles.button,
  } as const;
  return (
    <Column gap="s">
      <Row wrap>
        <Button
          {...shared}
          icon="image"
          label={t('entries.library')}
          onPress={() => picker.pick('library')}
        />
        <Button
          {...shared}
          icon="camera"
          label={t('entries.camera')}
          onPress={() => picker.pick('camera')}
        />
      </Row>
      {picker.isBusy && <Banner icon="pending" text={t('entries.adding')} />}
      <ErrorBanner text={picker.error} />
    </Column>
  );
}

interface Props {
  photos: PhotoRef[];
  picker: PhotoPicker;
  onChange: (photos: PhotoRef[]) => void;
}

/** A tap on a photo makes it the first, which leads the card. */
export function PhotosField({ photos, picker, onChange }: Props) {
  const { t } = useTranslation();
  const { card } = useColours();
  return (
    <Column gap="s">
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => {
            const others = photos.filter(({ id }) => id !== photo.id);
            return (
              <View key={photo.id} style={[styles.cell, photos.length === 1 && styles.alone]}>
                <Touchable
                  label={t('entries.coverPhoto', { number: index + 1 })}
                  style={styles.photo}
                  onPress={() => onChange([photo, ...others])}
                >
                  <Photo photo={photo} size={photos.length === 1 ? 'medium' : 'small'} />
                </Touchable>
                <Touchable
                  label={t('entries.removePhoto', { number: index + 1 })}
                  style={styles.remove}
                  onPress={() => onChange(others)}
                >
                  <View style={[styles.cross, { backgroundColor: card }]}>
                    <Icon name="close" size={16} />
                  </View>
                </Touchable>
              </View>
            );
          })}
        </View>
      )}
      <PhotoButtons picker={picker} />
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '33.33%', aspectRatio: 1, padding: 3 },
  alone: { width: '100%', aspectRatio: 1.6 },
  photo: { flex: 1, borderRadius: RADIUS.field, overflow: 'hidden' },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cross: { padding: 4, borderRadius: RADIUS.pill },
});
