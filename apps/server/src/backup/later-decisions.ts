import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fail, ok, type Result } from '@doglife/domain/result';
import * as v from 'valibot';
import type { Tables } from '../db/db';
import type { FileStore } from '../files/store';
import type { Services } from '../services';
import { flushDecisions, PRIVACY_LOG } from './privacy-log';

const NO_LOG = `The privacy log of the server that made this backup is not here, and without it an account deleted since would come back.
Pass --privacy-log with a copy of that server's ${PRIVACY_LOG} folder. If it is lost, or the server has not run since, pass --no-privacy-log.`;

const isDecision = (text: string) =>
  v.is(v.pipe(v.string(), v.parseJson(), v.object({ type: v.string() })), text);

const damaged = (name: string) =>
  fail(`${name} is damaged. Copy it again, or remove it to do without. Nothing was restored.`);

/** The logged decisions that a backup does not hold. A copy of another log is first added to ours. */
export async function readLaterDecisions(
  services: Services,
  heldNames: string[],
  copy?: string | false,
): Promise<Result<Tables['undone_decisions'][], string>> {
  const { files } = services;
  await flushDecisions(services);
  const uncopied = copy && (await copyLog(copy, files));
  if (uncopied) return damaged(uncopied);

  const names = await files.list(PRIVACY_LOG);
  const held = new Set(heldNames);
  if (copy !== false && !names.includes(heldNames.at(-1) ?? '')) return fail(NO_LOG);
  const later = [];
  for (const name of names.filter((each) => !held.has(each))) {
    const decision = new TextDecoder().decode((await files.get(name)) ?? undefined);
    if (!isDecision(decision)) return damaged(name);
    later.push({ name, decision });
  }
  return ok(later);
}

/** Stops at a damaged file, which must not replace a whole one, and returns its path. */
async function copyLog(folder: string, files: FileStore): Promise<string | null> {
  for (const name of await readdir(folder)) {
    if (!/^\d+-[\w-]+\.json$/.test(name)) continue;
    const bytes = await readFile(join(folder, name));
    if (!isDecision(bytes.toString())) return join(folder, name);
    await files.put(`${PRIVACY_LOG}/${name}`, bytes);
  }
  return null;
}
