import type { PhotoRef, PhotoSize } from '@doglife/domain/photo';
import { View } from 'react-native';
import { Picture, type PictureProps } from '@/ui/picture';
import { makeStyles } from '@/ui/theme';
import { usePhotoUri } from './use-photo-uri';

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
}: PhotoProps & { source: PictureProps['source'] | null }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={whole ? styles.clear : styles.washed}>
      {source && (
        <Picture
          source={source}
          id={photo.id}
          testID={`photo-${size}`}
          fit={whole ? 'contain' : 'cover'}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ wash }) => ({
  clear: { flex: 1 },
  washed: { flex: 1, backgroundColor: wash },
}));
