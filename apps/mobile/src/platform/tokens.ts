import type { Tokens } from '@doglife/domain/api/auth';
import type { TokenStore } from '@doglife/journal/api/client';
import * as SecureStore from 'expo-secure-store';

/** Readable while the phone is locked, which it is for most of a walk, and never in a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Null where cookies carry the sign-in. */
export function tokenStore(name: string): TokenStore | null {
  return {
    read: async () =>
      JSON.parse((await SecureStore.getItemAsync(name, OPTIONS)) ?? 'null') as Tokens | null,
    write: (tokens) =>
      tokens
        ? SecureStore.setItemAsync(name, JSON.stringify(tokens), OPTIONS)
        : SecureStore.deleteItemAsync(name, OPTIONS),
  };
}
