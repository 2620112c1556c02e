import type { Stored } from '@doglife/domain/api/community';
import type { Endpoint, InputOf } from '@doglife/domain/api/endpoint';
import type { FieldProblem } from '@doglife/domain/records/rules';
import { fail, ok, type Result } from '@doglife/domain/result';
import * as v from 'valibot';
import type { Journal } from './journal';
import { photoFileName } from './photos/files';

/**
 * Sends a post, comment, place or review, and then its photos. Its id is in `input`, so after any
 * failure the whole can be sent again.
 */
export async function contribute<E extends Endpoint<v.GenericSchema, typeof Stored>>(
  journal: Journal,
  endpoint: E,
  input: InputOf<E>,
): Promise<Result<string, FieldProblem>> {
  const parsed = v.safeParse(endpoint.input, input, { abortEarly: true });
  if (!parsed.success)
    return fail({
      code: parsed.issues[0].message,
      field: v.getDotPath(parsed.issues[0]) ?? undefined,
    });
  const saved = await journal.api.call(endpoint, parsed.output);
  if (!saved.ok) return saved;
  for (const id of saved.value.missingPhotoIds) {
    const file = await journal.files.formPart(photoFileName(id, 'full'));
    const uploaded = file && (await journal.api.uploadPhoto(id, file));
    if (uploaded?.ok === false) return uploaded;
  }
  return ok(saved.value.id);
}
