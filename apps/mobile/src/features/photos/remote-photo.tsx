import { getPhoto } from '@doglife/domain/api/photos';
import { pathOf } from '@doglife/journal/api/transport';
import { server } from '@/platform/server';
import { usePhotoHeaders } from '@/session/use-photo-headers';
import { PhotoFrame, type PhotoProps } from './photo';

/** Someone else's photo. It is never stored with the journal, and the server checks each request. */
export function RemotePhoto({ hello, ...props }: PhotoProps & { hello?: string }) {
  const headers = usePhotoHeaders();
  const query = hello ? `?hello=${encodeURIComponent(hello)}` : '';
  const uri = server.url + pathOf(getPhoto, { id: props.photo.id, size: props.size }) + query;
  return <PhotoFrame {...props} source={headers && { uri, headers }} />;
}
