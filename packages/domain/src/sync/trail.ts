import * as v from 'valibot';

const STAMP_LENGTH = 8;
const MAX_STAMPS = 16;

/**
 * A stamp for each of a record's last versions, oldest first. It tells without a clock whether one
 * copy descends from another. Each stamp mixes the one before it with its mutation's id, because
 * after a restore the same mutation can be applied to two different pasts.
 */
export const Trail = v.pipe(v.string(), v.regex(/^([0-9a-f]{8}){1,16}$/));

const headOf = (trail: string) => trail.slice(-STAMP_LENGTH);
const stampsOf = (trail: string): string[] => trail.match(/.{8}/g) ?? [];

function nextStamp(trail: string, mutationId: string): string {
  const before = parseInt(headOf(trail) || '0', 16);
  const mixed = Math.imul(before ^ (before >>> 15), 0x9e3779b1) + parseInt(headOf(mutationId), 16);
  return (mixed >>> 0).toString(16).padStart(STAMP_LENGTH, '0');
}

/** A new record's trail extends the empty one. */
export function extendTrail(trail: string, mutationId: string): string {
  return (trail + nextStamp(trail, mutationId)).slice(-STAMP_LENGTH * MAX_STAMPS);
}

export const isFirstVersion = (trail: string): boolean => trail.length === STAMP_LENGTH;

export function holdsMutation(trail: string, mutationId: string): boolean {
  return stampsOf(trail).some(
    (stamp, index, stamps) => stamp === nextStamp(stamps[index - 1] ?? '', mutationId),
  );
}

/** Whether the copy with `trail` is the one with `earlier`, or came from it. */
export function descendsFrom(trail: string, earlier: string): boolean {
  return stampsOf(trail).includes(headOf(earlier));
}

/** The trail of a copy that was merged from two others, and so descends from both. */
export function joinTrails(a: string, b: string, mutationId: string): string {
  const heads = [headOf(a), headOf(b)];
  const older = [...new Set(stampsOf(a + b))].filter((stamp) => !heads.includes(stamp));
  return extendTrail([...older, ...heads].join(''), mutationId);
}

/** Whether a copy of an entry that was made private has a change that the private one lacks. */
export function missedByWithdrawal(tombstone: { trail: string }, trail: string): boolean {
  return tombstone.trail !== '' && !descendsFrom(tombstone.trail, trail);
}

/** Whether two copies have a version in common that both still remember. */
export const shareAncestor = (a: string, b: string): boolean =>
  stampsOf(a).some((stamp) => stampsOf(b).includes(stamp));
