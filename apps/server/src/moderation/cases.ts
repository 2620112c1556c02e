import {
  type Case,
  type Decision,
  type Reason,
  REPORTS_TO_HIDE,
  type Target,
} from '@doglife/domain/api/moderation';
import { sql } from 'kysely';
import { setSuspended } from '../accounts/standing';
import { deciding } from '../backup/privacy-log';
import { setState } from '../community/rows';
import type { Db } from '../db/db';
import type { Services } from '../services';
import { type Content, readContent } from './content';
import type { CaseRow } from './tables';

const MAX_CASES = 100;

const isAbout = ({ type, id }: Target) => sql<boolean>`target_id = ${id} AND type = ${type}`;

const readCase = (db: Db, target: Target) =>
  db.selectFrom('cases').selectAll().where(isAbout(target)).executeTakeFirst();
const updateCase = (tx: Db, target: Target) => tx.updateTable('cases').where(isAbout(target));
const openReports = (db: Db, target: Target) =>
  db
    .selectFrom('reports')
    .select(['reason', 'reporter_id'])
    .where(isAbout(target))
    .where('is_open', '=', 1)
    .execute();

async function setHidden(tx: Db, target: Target, content: Content, isHidden: boolean) {
  await updateCase(tx, target).set({ is_hidden: +isHidden }).execute();
  if (content.contribution) await setState(tx, content.contribution, isHidden ? 'hidden' : 'shown');
}

/** Makes the case if it is new, and locks it, so that reports that come together are counted one by one. */
const lockCase = (tx: Db, { type, id }: Target, { authorId }: Content, now: number) =>
  tx
    .insertInto('cases')
    .values({
      type,
      target_id: id,
      author_id: authorId,
      is_open: 0,
      is_hidden: 0,
      cleared: '',
      changed_at: now,
    })
    .onConflict((conflict) =>
      conflict.columns(['target_id', 'type']).doUpdateSet({ author_id: authorId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

/** Each owner's report counts once, and three hide the content. The word list's only opens the case. */
export async function fileReport(
  services: Services,
  target: Target,
  content: Content,
  reporterId: string,
  reason: Reason,
): Promise<void> {
  const { now } = services;
  await deciding(services, async (tx, decide) => {
    const { cleared, is_open: wasOpen } = await lockCase(tx, target, content, now());
    const isCleared = cleared === content.hash;
    const filed = await tx
      .insertInto('reports')
      .values({
        type: target.type,
        target_id: target.id,
        reporter_id: reporterId,
        reason,
        is_open: 1,
      })
      .onConflict((conflict) =>
        reporterId || isCleared
          ? conflict.doNothing()
          : conflict.columns(['target_id', 'type', 'reporter_id']).doUpdateSet({ is_open: 1 }),
      )
      .returning('reason')
      .executeTakeFirst();
    if (!filed) return;
    if (!wasOpen) await updateCase(tx, target).set({ is_open: 1, changed_at: now() }).execute();
    const reporters = (await openReports(tx, target)).filter((report) => report.reporter_id);
    if (reporters.length < REPORTS_TO_HIDE || isCleared) return;
    await setHidden(tx, target, content, true);
    decide({ type: 'hidden', target });
  });
}

/** After a restore. The case is opened, so that a moderator sees why. */
export async function hideAgain({ db, now }: Services, target: Target): Promise<void> {
  const content = await readContent(db, target);
  if (!content) return;
  await db.transaction().execute(async (tx) => {
    await lockCase(tx, target, content, now());
    await updateCase(tx, target).set({ is_open: 1 }).execute();
    await setHidden(tx, target, content, true);
  });
}

/** False if the target was never reported: moderators act on nothing else. */
export async function judge(
  services: Services,
  target: Target,
  decision: Decision,
): Promise<boolean> {
  const { db, now } = services;
  const content = (await readCase(db, target)) && (await readContent(db, target));
  if (!content) return false;
  if (decision === 'suspend' || decision === 'unsuspend') {
    if (content.authorId) await setSuspended(services, content.authorId, decision === 'suspend');
    return true;
  }
  await deciding(services, async (tx, decide) => {
    await updateCase(tx, target)
      .set({ is_open: 0, cleared: decision === 'restore' ? content.hash : '', changed_at: now() })
      .execute();
    await tx.updateTable('reports').set({ is_open: 0 }).where(isAbout(target)).execute();
    await setHidden(tx, target, content, decision === 'hide');
    if (decision === 'hide') decide({ type: 'hidden', target });
  });
  return true;
}

export async function readCases(db: Db): Promise<Case[]> {
  const all = db
    .selectFrom('cases')
    .leftJoin('users', 'users.id', 'cases.author_id')
    .selectAll('cases')
    .select('users.suspended')
    .limit(MAX_CASES);
  const rows: (CaseRow & { suspended: number | null })[] = [
    ...(await all.where('is_open', '=', 1).orderBy('changed_at').execute()),
    ...(await all
      .where('is_open', '=', 0)
      .where('is_hidden', '=', 1)
      .orderBy('changed_at', 'desc')
      .execute()),
  ];
  const cases: Case[] = [];
  for (const { type, target_id: id, is_hidden, suspended } of rows) {
    const content = await readContent(db, { type, id });
    // With its content gone there is nothing to decide, and it must not hold a place in the list.
    if (!content) await updateCase(db, { type, id }).set({ is_open: 0 }).execute();
    else {
      const reasons = (await openReports(db, { type, id })).map(({ reason }) => reason);
      cases.push({
        type,
        id,
        text: content.text,
        photos: content.photos,
        reasons,
        isHidden: is_hidden === 1,
        isSuspended: suspended === null ? null : suspended === 1,
      });
    }
  }
  return cases;
}

/** Whether a moderator is being shown this, and so may see its photos. */
export async function isUnderReview(db: Db, target: Target): Promise<boolean> {
  const found = await readCase(db, target);
  return !!found && found.is_open + found.is_hidden > 0 && !!(await readContent(db, target));
}
