import type { Position } from '@doglife/domain/geo/position';
import { Linking, Platform } from 'react-native';

/** Opens the device's own map app, or OpenStreetMap in a browser. */
export function openDirections({ lat, lng }: Position): Promise<unknown> {
  const to = `${lat},${lng}`;
  return Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${to}`,
      android: `geo:${to}?q=${to}`,
      default: `https://www.openstreetmap.org/directions?route=%3B${to}`,
    }),
  );
}
