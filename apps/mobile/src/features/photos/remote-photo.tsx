import { getPhoto } from '@doglife/domain/api/photos';
import { pathOf } from '@doglife/journal/api/transport';
import { useQuery } from '@tanstack/react-query';
import { server } from '@/platform/server';
import { useJournal } from '@/session/journal-provider';
import { tokensOf } from '@/session/open-account';
import { PhotoFrame, type PhotoProps } from './photo';

/** Someone else's photo. It is never stored with the journal, and the server checks each request. */
export function RemotePhoto({ hello, ...props }: PhotoProps & { hello?: string }) {
  const store = tokensOf(useJournal().userId);
  // The request that listed this photo has just renewed the token if it had expired.
  const { data: tokens } = useQuery({
    queryKey: ['tokens'],
    queryFn: async () => (await store?.read()) ?? null,
    staleTime: 0,
    meta: { topics: [] },
  });
  const query = hello ? `?hello=${encodeURIComponent(hello)}` : '';
  const uri = server.url + pathOf(getPhoto, { id: props.photo.id, size: props.size }) + query;
  const headers = tokens ? { Authorization: `Bearer ${tokens.accessToken}` } : undefined;
  return <PhotoFrame {...props} source={store && !headers ? null : { uri, headers }} />;
}
