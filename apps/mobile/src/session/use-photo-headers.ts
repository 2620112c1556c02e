import { useQuery } from '@tanstack/react-query';
import { useJournal } from './journal-provider';
import { tokensOf } from './open-account';

export const TOKENS_KEY = ['tokens'];

/** What an image must send to the server. Null until the token is read; a browser sends its cookie. */
export function usePhotoHeaders(): Record<string, string> | null {
  const store = tokensOf(useJournal().userId);
  const { data: tokens } = useQuery({
    queryKey: TOKENS_KEY,
    queryFn: async () => (await store?.read()) ?? null,
    enabled: !!store,
    staleTime: 0,
  });
  if (!store) return {};
  return tokens ? { Authorization: `Bearer ${tokens.accessToken}` } : null;
}
