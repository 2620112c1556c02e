import { Image } from 'expo-image';

export interface PictureProps {
  source: { uri: string; headers?: Record<string, string> };
  fit: 'cover' | 'contain';
  /** Of the photo, whatever its size. In a recycled row, another one never shows the last picture. */
  id: string;
  testID: string;
}

/** Fills its parent. A disk cache would be shared by all accounts, and outlive an erasure. */
export function Picture({ fit, id, ...props }: PictureProps) {
  return (
    <Image
      {...props}
      alt=""
      recyclingKey={id}
      contentFit={fit}
      cachePolicy="memory"
      style={{ flex: 1 }}
    />
  );
}
