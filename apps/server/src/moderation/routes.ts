import {
  decideCase,
  listCases,
  listHiddenRecords,
  reportContent,
} from '@doglife/domain/api/moderation';
import { isHelloFor } from '../friends/hello';
import { overLimit } from '../http/rate-limit';
import { notFound } from '../http/refusal';
import { route } from '../http/route';
import { fileReport, judge, readCases } from './cases';
import { mayReport, readContent } from './content';

export const moderationRoutes = [
  route(reportContent, async ({ input: { reason, hello, ...target }, viewer, services }) => {
    const content = await readContent(services.db, target);
    const hasHello = isHelloFor(services, target.id, hello);
    if (!content || !(await mayReport(services.db, viewer, target, content, hasHello)))
      return notFound();
    const limited = await overLimit(services, 'reports', viewer.id);
    if (!limited) await fileReport(services, target, content, viewer.id, reason);
    return limited ?? {};
  }),

  route(listHiddenRecords, async ({ viewer, services: { db } }) => {
    const hidden = await db
      .selectFrom('cases')
      .select('target_id')
      .where('author_id', '=', viewer.id)
      .where('type', 'in', ['dog', 'entry'])
      .where('is_hidden', '=', 1)
      .execute();
    return { ids: hidden.map((row) => row.target_id) };
  }),

  route(listCases, async ({ services }) => ({ cases: await readCases(services.db) })),

  route(decideCase, async ({ input: { decision, ...target }, services }) =>
    (await judge(services, target, decision)) ? {} : notFound(),
  ),
];
