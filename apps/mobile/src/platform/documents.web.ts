import { chooseFiles } from './choose-files.web';
import type * as Phone from './documents';

export const pickDocument: typeof Phone.pickDocument = async () =>
  (await chooseFiles({ accept: '' }))[0] ?? null;

export const shareDocument: typeof Phone.shareDocument = (name, type, text) => {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return Promise.resolve();
};

export const shareLink: typeof Phone.shareLink = async (link) => {
  await navigator.clipboard.writeText(link);
  return 'copied';
};
