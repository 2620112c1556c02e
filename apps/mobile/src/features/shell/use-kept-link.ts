import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useSession } from '@/session/session';

let keptPath: string | undefined;
let wasInvited = false;

function keep(url: string | null) {
  if (!useSession.getState().account)
    keptPath =
      /\/(neighbours\/[\w-]+\?hello|household\/join\?code)=[\w.-]+/.exec(url ?? '')?.[0] ??
      keptPath;
  wasInvited ||= !!keptPath?.startsWith('/household');
}

// As the app loads, before the router sends a visitor to the welcome screen.
keep(getLinkingURL());
Linking.addEventListener('url', ({ url }) => keep(url));

/** Opens a hello link or an invitation that arrived before its owner had signed in. */
export function useKeptLink(): void {
  useEffect(() => {
    if (keptPath) router.push(keptPath);
    keptPath = undefined;
  }, []);
}

/** Someone who was invited has a dog waiting, and is not asked to add one. */
export const isInvited = (): boolean => wasInvited;
