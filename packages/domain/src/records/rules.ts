import * as v from 'valibot';
import { fail, ok, type Result } from '../result';
import { isBlank } from '../text';
import { type Fields, type FieldsOf, type Kind, RECORD_KINDS } from './kinds';
import { PHOTOS_MAX } from './moment';
import { FORMER_MEMBER } from './rescue';

export interface FieldProblem {
  code: string;
  field?: string;
}

/** A record's fields, tidied and with nothing but what its kind allows. */
export function parseFields<K extends Kind>(
  kind: K,
  fields: unknown,
): Result<FieldsOf<K>, FieldProblem> {
  const parsed = v.safeParse(RECORD_KINDS[kind].fields, fields, { abortEarly: true });
  if (parsed.success) return ok(parsed.output as FieldsOf<K>);
  const [issue] = parsed.issues;
  return fail({ code: issue.message, field: v.getDotPath(issue) ?? undefined });
}

/** Like `parseFields`, for what a person just wrote: also the rules that a merge may pass. */
export function parseWritten<K extends Kind>(
  kind: K,
  fields: unknown,
): Result<FieldsOf<K>, FieldProblem> {
  const parsed = parseFields(kind, fields);
  if (!parsed.ok) return parsed;
  const written: Fields = parsed.value;
  if ((written.photos?.length ?? 0) > PHOTOS_MAX) {
    return fail({ code: 'too-many-photos', field: 'photos' });
  }
  if (kind === 'entry' && !hasStory(written)) return fail({ code: 'empty-entry', field: 'text' });
  return parsed;
}

/** Whether these fields hold words or pictures that someone would miss. */
export function hasStory({ text = '', otherTexts = [], photos = [] }: Fields): boolean {
  return !isBlank(text) || otherTexts.length > 0 || photos.length > 0;
}

/** Members change only their own records; the keeper changes dogs, and what former members left. */
export function mayWrite(
  userId: string,
  { kind, authorId }: { kind: Kind; authorId: string },
  keeperId: string,
): boolean {
  const { writer } = RECORD_KINDS[kind];
  if (writer === 'server') return false;
  return userId === (writer === 'keeper' || authorId === FORMER_MEMBER ? keeperId : authorId);
}
