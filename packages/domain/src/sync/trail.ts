import * as v from 'valibot';

const STAMP_LENGTH = 8;
const MAX_STAMPS = 16;

/**
 * A record's last changes, oldest first, each stamped with the end of its mutation's id. It
 * tells without a clock whether one copy of a record descends from another.
 */
export const Trail = v.pipe(v.string(), v.regex(/^([0-9a-f]{8}){1,16}$/));

export const Stamp = v.pipe(v.string(), v.regex(/^[0-9a-f]{8}$/));

export const stampOf = (mutationId: string): string => mutationId.slice(-STAMP_LENGTH);

export function stampsOf(trail: string): string[] {
  return trail.match(/.{8}/g) ?? [];
}

export function extendTrail(trail: string, mutationId: string): string {
  return (trail + stampOf(mutationId)).slice(-STAMP_LENGTH * MAX_STAMPS);
}

/** Whether the copy with `trail` is the one with `earlier`, or came from it. */
export function descendsFrom(trail: string, earlier: string): boolean {
  return stampsOf(trail).includes(earlier.slice(-STAMP_LENGTH));
}

/** The trail of a copy that was merged from two others, and so descends from both. */
export function joinTrails(a: string, b: string, mutationId: string): string {
  const heads = [a, b].map((trail) => trail.slice(-STAMP_LENGTH));
  const older = [...new Set(stampsOf(a + b))].filter((stamp) => !heads.includes(stamp));
  return extendTrail([...older, ...heads].join(''), mutationId);
}

/** Whether a copy of an entry that was made private has a change that the private one lacks. */
export function missedByWithdrawal(tombstone: { trail: string }, trail: string): boolean {
  return tombstone.trail !== '' && !descendsFrom(tombstone.trail, trail);
}
