import type { PhotoRef } from '@doglife/domain/photo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Collage } from '@/ui/collage';
import { Touchable } from '@/ui/touchable';
import { Photo } from './photo';
import { PhotoViewer } from './photo-viewer';

/** A moment's photos, each opening the viewer. */
export function PhotoCollage({
  photos,
  Picture = Photo,
}: {
  photos: PhotoRef[];
  Picture?: typeof Photo;
}) {
  const { t } = useTranslation();
  const [viewed, setViewed] = useState<number | null>(null);
  return (
    <>
      <Collage
        items={photos}
        render={(photo, index, isLarge) => (
          <Touchable
            label={t('entries.photo', { number: index + 1, total: photos.length })}
            style={{ flex: 1 }}
            onPress={() => setViewed(index)}
          >
            <Picture photo={photo} size={isLarge ? 'medium' : 'small'} />
          </Touchable>
        )}
      />
      {viewed !== null && (
        <PhotoViewer
          items={photos.map((photo) => ({ photo }))}
          start={viewed}
          Picture={Picture}
          onClose={() => setViewed(null)}
        />
      )}
    </>
  );
}
