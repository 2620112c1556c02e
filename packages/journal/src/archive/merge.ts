import { ok, type Result } from '@doglife/domain/result';
import type { Journal } from '../journal';
import { syncNow } from '../sync/sync-now';
import type { Source } from './format';
import { mergePart } from './merge-part';
import type { MergeOptions, MergeProgress } from './merging';
import { unlessStopped } from './stopped';

export type Merged = Result<MergeProgress, { code: string }>;

/** The months depend on these. */
const FIRST_KEYS = ['deleted', 'dogs'];

/**
 * Merges archives into the journal after a pull, newest month first. Each part is noted as done, so
 * running it again after any interruption goes on where it stopped.
 */
export async function mergeArchives(
  journal: Journal,
  sources: Source[],
  options: MergeOptions = {},
): Promise<Merged> {
  const pulled = await syncNow(journal, 'records');
  if (!pulled.ok) return pulled;
  const partsOf = (source: Source) => source.manifests[0]?.parts ?? {};
  const keys = sources
    .flatMap((source) => Object.keys(partsOf(source)))
    .sort()
    .reverse();
  const steps = [...new Set([...FIRST_KEYS, ...keys])].flatMap((key) =>
    sources.filter((source) => key in partsOf(source)).map((source) => ({ source, key })),
  );

  const progress: MergeProgress = { done: 0, records: 0, photos: 0, routes: 0, missing: 0 };
  const withoutDogs = new Set<Source>();
  const stopped = await unlessStopped(async () => {
    for (const [index, { source, key }] of steps.entries()) {
      const report = (share: number) =>
        options.onProgress?.({ ...progress, done: (index + share) / steps.length });
      const merging = { journal, source, options, progress, report };
      const isWhole = await mergePart(merging, key, { lacksDogs: withoutDogs.has(source) });
      if (key === 'dogs' && !isWhole) withoutDogs.add(source);
      report(1);
    }
  });
  return stopped ?? ok({ ...progress, done: 1 });
}
