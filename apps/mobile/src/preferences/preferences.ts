import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '@/platform/device-storage';

export interface Preferences {
  language: 'system' | 'en' | 'ko';
  theme: 'system' | 'light' | 'dark';
  distanceUnit: 'km' | 'mi';
  weightUnit: 'kg' | 'lb';
  /** Kinds of notification that this device does not show. */
  muted: ('friends' | 'comments' | 'reminders' | 'walk')[];
  /** Whether a tap on Home's strip logs for every dog. */
  caresForAll: boolean;
  /** The dog that Home shows. */
  dogId: string | null;
  /** The dogs of the last walk, which the next one starts with. */
  walkDogIds: string[];
  /** Whether the owner has been told where private entries are kept. */
  knowsPrivate: boolean;
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: 'system',
      theme: 'system',
      distanceUnit: 'km',
      weightUnit: 'kg',
      muted: [],
      caresForAll: false,
      dogId: null,
      walkDogIds: [],
      knowsPrivate: false,
    }),
    { name: 'preferences', storage: createJSONStorage(() => deviceStorage) },
  ),
);

export function languageOf({ language }: Preferences): 'en' | 'ko' {
  if (language !== 'system') return language;
  const known = getLocales().find(
    ({ languageCode }) => languageCode === 'en' || languageCode === 'ko',
  );
  return known?.languageCode === 'ko' ? 'ko' : 'en';
}
