import DataLoader from 'dataloader';
import { deciding } from '../backup/privacy-log';
import { traceOf } from '../log';
import type { Services } from '../services';
import { announce, commitTo, type Done, type Job, runJobs } from './commit';
import { lockFreeHouseholds } from './locks';

/** Few enough that the database writes one transaction while this process prepares another. */
const MAX_SHARERS = 8;

const loaders = new WeakMap<Services, DataLoader<Job, Done | undefined>>();

/**
 * Like `commitTo`, but requests that arrive together share a transaction and its statements. None
 * waits for another's lock or fails with it: such work is done on its own afterwards. So `work`
 * should be short, may run twice, and must change nothing outside its commit.
 */
export const commitShared: typeof commitTo = async (services, writerId, householdIds, work) => {
  const loader =
    loaders.get(services) ??
    new DataLoader((jobs: readonly Job[]) => tryTogether(services, jobs), {
      cache: false,
      maxBatchSize: MAX_SHARERS,
      batchScheduleFn: setImmediate,
    });
  loaders.set(services, loader);
  const done = await loader.load({ writerId, householdIds, work });
  return done
    ? announce(services, done as Done<Awaited<ReturnType<typeof work>>>)
    : commitTo(services, writerId, householdIds, work);
};

/** Gives nothing for a job that is still to be done. */
async function tryTogether(services: Services, jobs: readonly Job[]) {
  if (jobs.length === 1) return [undefined];
  const done = await deciding(services, async (tx, decide) => {
    const heads = await lockFreeHouseholds(
      tx,
      jobs.flatMap((job) => job.householdIds),
    );
    // Jobs do not see each other's records, so each household goes to one of them.
    const free = new Set(heads.map(({ id }) => id));
    const joined = jobs.filter((job) => job.householdIds.every((id) => free.delete(id)));
    return runJobs(services, { tx, decide, heads }, joined);
  }).catch((error: unknown) => {
    services.log.warn(traceOf(error), 'a shared commit failed');
    return [];
  });
  return jobs.map((job) => done.find((each) => each.job === job));
}
