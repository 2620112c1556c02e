import { PhotoSize } from '@doglife/domain/photo';
import { ensurePhoto, photoFileName } from '@doglife/journal/photos/files';
import pLimit from 'p-limit';
import { useEffect, useMemo, useState } from 'react';
import { useOpenAccount } from '@/session/journal-provider';
import type { OpenAccount } from '@/session/open-account';

/** A photo that has not arrived is asked for again when its record changes or the network is back. */
const RETRY_TOPICS = ['dog', 'entry', 'walk', 'sync'];
/** Few, so that a photo which is scrolled past while it waits is never fetched. */
const downloads = pLimit(4);

/** Shows a photo's file as soon as it is here, and meanwhile a smaller size that is. */
function watchPhoto(
  { journal, photos }: OpenAccount,
  id: string,
  size: PhotoSize,
  show: (uri: string) => void,
) {
  let isWanted = true;
  let isFound = false;
  async function showIfHere(each: PhotoSize) {
    const uri = isWanted && (await photos.uriOf(photoFileName(id, each)));
    if (uri && isWanted) show(uri);
    return !!uri;
  }
  async function look() {
    if (isFound || (isFound = await showIfHere(size))) return;
    for (const smaller of PhotoSize.options.slice(0, PhotoSize.options.indexOf(size)).reverse())
      if (await showIfHere(smaller)) break;
    const hasCome = await downloads(
      async () => isWanted && (await ensurePhoto(journal, id, size)).ok,
    );
    isFound = hasCome && (await showIfHere(size));
  }
  const inTurn = pLimit(1);
  const start = () => void (inTurn.pendingCount === 0 && inTurn(look).catch(journal.reportError));
  const unsubscribe = journal.subscribe(
    (topics) => RETRY_TOPICS.some((topic) => topics.has(topic)) && start(),
  );
  start();
  return () => {
    isWanted = false;
    unsubscribe();
  };
}

export function usePhotoUri(id: string, size: PhotoSize): string | null {
  const open = useOpenAccount();
  const [shown, setShown] = useState<{ id: string; uri: string } | null>(null);
  const known = useMemo(() => open.photos.knownUriOf(photoFileName(id, size)), [open, id, size]);
  useEffect(() => {
    if (!known) return watchPhoto(open, id, size, (uri) => setShown({ id, uri }));
  }, [open, id, size, known]);
  return known ?? (shown?.id === id ? shown.uri : null);
}
