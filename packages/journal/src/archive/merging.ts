import { derivedId } from '@doglife/domain/derived-id';
import type { Journal } from '../journal';
import { hashOf, type Source } from './format';
import { Stopped, stopWith } from './stopped';

export interface MergeProgress {
  /** From 0 to 1. */
  done: number;
  records: number;
  photos: number;
  routes: number;
  /** Files that are damaged or not there. Another run looks for them again. */
  missing: number;
}

export interface MergeOptions {
  /** For another account's archive. */
  shareAgain?: boolean;
  signal?: AbortSignal;
  onProgress?: (progress: MergeProgress) => void;
}

/** What each step of a merge works with. */
export interface Merging {
  journal: Journal;
  source: Source;
  options: MergeOptions;
  progress: MergeProgress;
  /** Tells how much of the current part is done, from 0 to 1. */
  report: (share: number) => void;
}

export const isForeign = ({ userId }: Journal, source: Source): boolean =>
  source.manifests[0]?.accountId !== userId;

/** The id that something in the archive has in this journal. */
export const ownId = ({ journal, source }: Merging, id: string): string =>
  isForeign(journal, source) ? derivedId(journal.userId, id) : id;

/** A file as `parse` makes it. One that is absent, has another hash or does not parse counts as missing. */
export async function readChecked<Value>(
  { journal, source, options, progress }: Merging,
  { name, hash }: { name: string; hash: string },
  parse: (bytes: Uint8Array) => Value | null | Promise<Value | null>,
): Promise<Value | null> {
  if (options.signal?.aborted) throw new Stopped('stopped');
  const bytes = await source.read(name).catch(stopWith('archive-unreachable'));
  const value = bytes && (await hashOf(journal, bytes)) === hash ? await parse(bytes) : null;
  if (!value) progress.missing++;
  return value;
}
