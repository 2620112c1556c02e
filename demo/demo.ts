import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Position } from '@doglife/domain/geo/position';
import { readConfig } from '../apps/server/src/config';
import { makeHousehold } from './household';
import { makeNeighbourhood } from './neighbourhood';
import { loadPictures } from './pictures';

export const DEMO_HOME: Position = { lat: 37.5563, lng: 126.9226 };

interface Options {
  photos?: string;
  home?: Position;
  settings: Record<string, string | undefined>;
  print?: (line: string) => void;
}

/** A lived-in server in a folder of its own, which goes when it closes. */
export async function startDemo({ photos, home = DEMO_HOME, settings, print }: Options) {
  // Drawn first: the server turns off every decoder that an upload must not reach, SVG among them.
  const pictures = await loadPictures(photos);
  const { serve } = await import('../apps/server/src/serve');
  const folder = mkdtempSync(join(tmpdir(), 'doglife-demo-'));
  const config = readConfig({ ...settings, DOGLIFE_DATA_DIR: folder, DOGLIFE_WEB_DIR: 'dist/web' });
  if (!config.ok) throw new Error(config.problem);
  const lines: string[] = [];
  let isMade = false;
  const server = await serve(config.value, {
    now: Date.now,
    print: (line) => void (lines.push(line) && isMade && print?.(line)),
  });
  const codeFor = (email: string) =>
    lines.findLast((line) => line.includes(` ${email}: `))?.slice(-6) ?? '';

  const stage = { url: server.url, codeFor, pictures };
  const household = await makeHousehold(stage);
  await makeNeighbourhood(stage, household, home);
  await server.services.db
    .updateTable('users')
    .set({ role: 'moderator' })
    .where('id', '=', household.mina.userId)
    .execute();
  isMade = true;
  return {
    ...stage,
    close: () => server.close().finally(() => rmSync(folder, { recursive: true })),
  };
}
