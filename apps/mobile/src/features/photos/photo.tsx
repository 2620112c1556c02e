import { type PhotoRef, PhotoSize } from '@doglife/domain/photo';
import { ensurePhoto, photoFileName } from '@doglife/journal/photos/files';
import { useQuery } from '@tanstack/react-query';
import { Image, type ImageSource } from 'expo-image';
import { View } from 'react-native';
import { useOpenAccount } from '@/session/journal-provider';
import { useColours } from '@/ui/theme';

/** A photo that has not arrived is asked for again when its record changes or the network is back. */
const RETRY_TOPICS = ['dog', 'entry', 'walk', 'sync'];

function usePhotoUri(id: string, size: PhotoSize): string | null {
  const { journal, photos } = useOpenAccount();
  const release = (uri: unknown) => void (typeof uri === 'string' && photos.release(uri));
  const exact = useQuery({
    queryKey: ['photo', id, size],
    queryFn: async () =>
      (await ensurePhoto(journal, id, size)).ok ? photos.uriOf(photoFileName(id, size)) : null,
    meta: { topics: RETRY_TOPICS, isFinal: Boolean, release },
  });
  // While it is fetched, or offline, a smaller size that is already here stands in.
  const smaller = PhotoSize.options.slice(0, PhotoSize.options.indexOf(size)).reverse();
  const standIn = useQuery({
    queryKey: ['photo-stand-in', id, size],
    enabled: !exact.data && smaller.length > 0,
    queryFn: async () => {
      for (const other of smaller) {
        const uri = await photos.uriOf(photoFileName(id, other));
        if (uri) return uri;
      }
      return null;
    },
    meta: { topics: [], release },
  });
  return exact.data ?? standIn.data ?? null;
}

export interface PhotoProps {
  photo: PhotoRef;
  size: PhotoSize;
  /** Shows the whole picture, where by default it covers its box. */
  whole?: boolean;
}

/** One of the journal's photos, filling its parent. The control around it gives it a name. */
export function Photo(props: PhotoProps) {
  const uri = usePhotoUri(props.photo.id, props.size);
  return <PhotoFrame {...props} source={uri ? { uri } : null} />;
}

export function PhotoFrame({
  photo,
  size,
  whole,
  source,
}: PhotoProps & { source: ImageSource | null }) {
  const { wash } = useColours();
  return (
    <View aria-hidden style={{ flex: 1, backgroundColor: whole ? undefined : wash }}>
      {source && (
        <Image
          source={source}
          alt=""
          testID={`photo-${size}`}
          recyclingKey={photo.id}
          contentFit={whole ? 'contain' : 'cover'}
          // A disk cache would be shared by all accounts, and outlive an erasure.
          cachePolicy="memory"
          style={{ flex: 1 }}
        />
      )}
    </View>
  );
}
