import type { PictureProps } from './picture';

/** A plain element: expo-image measures the page for each picture. */
export function Picture({ source, fit, id, testID }: PictureProps) {
  return (
    <img
      key={id}
      src={source.uri}
      alt=""
      decoding="async"
      draggable={false}
      data-testid={testID}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
