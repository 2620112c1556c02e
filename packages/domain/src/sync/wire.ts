import * as v from 'valibot';
import { Account, Nickname } from '../account';
import { type Fields, Kind } from '../records/kinds';
import { Id } from '../values';
import { Trail } from './trail';

export const MAX_MUTATIONS_PER_SYNC = 100;
export const MAX_ROWS_PER_PAGE = 500;
export const MAX_HOUSEHOLDS = 20;

/** Checked against the kind's schema one mutation at a time, so a bad one refuses only itself. */
const SomeFields = v.pipe(
  v.record(v.string(), v.unknown()),
  v.transform((fields) => fields as Fields),
);

const target = { id: Id, householdId: Id, kind: Kind, recordId: Id };

export const Mutation = v.variant('op', [
  v.object({ ...target, op: v.literal('create'), fields: SomeFields }),
  /** `replaced` holds what the writer saw in each changed field. */
  v.object({ ...target, op: v.literal('edit'), changes: SomeFields, replaced: SomeFields }),
  /** With `seen`, the deletion is refused if the record has a change that this trail lacks. */
  v.object({
    ...target,
    op: v.literal('delete'),
    seen: v.optional(Trail),
    /** The trail of a tombstone that is offered again. */
    trail: v.optional(Trail),
  }),
  /** A record that the server had accepted, sent again after it was restored from a backup. */
  v.object({ ...target, op: v.literal('offer'), fields: SomeFields, trail: Trail }),
]);
export type Mutation = v.InferOutput<typeof Mutation>;

export const Refusal = v.picklist([
  'invalid',
  'forbidden',
  'not-a-member',
  'gone',
  'dog-gone',
  /** The server lacks the record or its dog, as it may for a while after a restore. */
  'missing',
  'photo-not-yours',
  'changed',
]);
export type Refusal = v.InferOutput<typeof Refusal>;

export const Outcome = v.object({ id: Id, refusal: v.nullable(Refusal) });
export type Outcome = v.InferOutput<typeof Outcome>;

/**
 * A record as the server has it. Null fields make it a tombstone. Only the tombstone of an entry
 * that was made private has a trail: the changes that its private copy holds.
 */
export const Row = v.object({
  id: v.string(),
  householdId: v.string(),
  /** Any string, so that a kind from a newer server cannot wedge a pull. */
  kind: v.string(),
  authorId: v.string(),
  trail: v.string(),
  fields: v.nullable(SomeFields),
});
export type Row = v.InferOutput<typeof Row>;

export const Household = v.object({
  id: Id,
  keeperId: Id,
  members: v.array(
    v.object({ id: Id, nickname: v.nullable(v.string()), joinedAt: v.nullish(v.number()) }),
  ),
});
export type Household = v.InferOutput<typeof Household>;

export const SyncRequest = v.object({
  nickname: v.optional(Nickname),
  leaveNeighbourhood: v.optional(v.boolean()),
  mutations: v.pipe(v.array(Mutation), v.maxLength(MAX_MUTATIONS_PER_SYNC)),
  /** Photos uploaded since the last sync. An upload counts once a cursor has passed it. */
  uploadedPhotoIds: v.optional(v.pipe(v.array(Id), v.maxLength(MAX_MUTATIONS_PER_SYNC)), []),
  /** The last cursor of each household, by its id. Cursors mean nothing to the phone. */
  cursors: v.pipe(
    v.record(Id, v.pipe(v.string(), v.maxLength(200))),
    v.maxEntries(MAX_HOUSEHOLDS * 5),
  ),
});
export type SyncRequest = v.InferOutput<typeof SyncRequest>;

export const SyncResponse = v.object({
  account: Account,
  households: v.array(Household),
  /** Households whose cursor the server does not know. If any, nothing was applied or read. */
  restored: v.array(Id),
  outcomes: v.array(Outcome),
  /** Photos named by this request or its records whose files the server lacks. */
  missingPhotoIds: v.array(Id),
  /** To be applied in order: the last row of an id is the newest. */
  rows: v.array(Row),
  cursors: v.record(Id, v.string()),
  more: v.boolean(),
});
export type SyncResponse = v.InferOutput<typeof SyncResponse>;
