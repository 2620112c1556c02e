import type { PhotoRef } from '@doglife/domain/photo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '@/features/photos/photo';
import { Paw } from '@/ui/paw';
import { useColours } from '@/ui/theme';

/** A round picture, or the paw print where there is none. */
export function AvatarFrame({ size, children }: { size: number; children: ReactNode }) {
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: useColours().accentWash,
  };
  return (
    <View
      style={[
        circle,
        { overflow: 'hidden' },
        !children && { alignItems: 'center', justifyContent: 'center' },
      ]}
    >
      {children ?? <Paw size={size * 0.5} />}
    </View>
  );
}

export function DogAvatar({ photo, size }: { photo: PhotoRef | null; size: number }) {
  return <AvatarFrame size={size}>{photo && <Photo photo={photo} size="small" />}</AvatarFrame>;
}
