import type { Journal } from '../journal';
import { photoFileName } from '../photos/files';
import { Stopped } from './stopped';

const RETRY_WAITS_MS = [500, 1000, 2000];

/** The largest copy that is on this device. */
export async function readLocalPhoto({ files }: Journal, id: string): Promise<Uint8Array | null> {
  return (
    (await files.read(photoFileName(id, 'full'))) ??
    (await files.read(photoFileName(id, 'medium'))) ??
    files.read(photoFileName(id, 'small'))
  );
}

/** Reads full photos for one export. Those that only the server has pass through and are not kept. */
export function fullPhotoReader(journal: Journal, { withoutServer }: { withoutServer: boolean }) {
  return async (id: string): Promise<Uint8Array | null> => {
    const here = await journal.files.read(photoFileName(id, 'full'));
    if (here || withoutServer) return here;
    const download = await downloadPatiently(journal, id);
    if (download.ok) return download.value;
    if (download.problem.kind === 'unreachable') throw new Stopped('export-offline');
    withoutServer = download.problem.kind === 'signed-out';
    return null;
  };
}

/** One of thousands of downloads will fail, and would take the whole export with it. */
async function downloadPatiently(journal: Journal, id: string) {
  for (const waitMs of RETRY_WAITS_MS) {
    const download = await journal.api.downloadPhoto(id, 'full');
    if (download.ok || download.problem.kind !== 'unreachable') return download;
    await new Promise((resolve) => setTimeout(resolve, waitMs));
  }
  return journal.api.downloadPhoto(id, 'full');
}
