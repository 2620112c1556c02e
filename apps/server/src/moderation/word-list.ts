import type { Target } from '@doglife/domain/api/moderation';
import type { Fields } from '@doglife/domain/records/kinds';
import { foldForSearch } from '@doglife/domain/text';
import type { Services } from '../services';
import { fileReport } from './cases';
import { readContent, wordsOf } from './content';

/** Sends a contribution with one of the operator's words to the moderators. It stays shown. */
export async function flagListedWords(
  services: Services,
  target: Target,
  fields: Fields,
): Promise<void> {
  const text = foldForSearch(wordsOf(fields));
  if (!services.config.DOGLIFE_WORD_LIST.some((word) => text.includes(word))) return;
  const content = await readContent(services.db, target);
  if (content) await fileReport(services, target, content, '', 'word-list');
}
