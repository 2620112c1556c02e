import * as v from 'valibot';
import { findBreed } from './breeds/breeds';

export const TOPICS = ['food', 'health', 'vets', 'training', 'free-talk'] as const;
export type Topic = (typeof TOPICS)[number];

export const isTopic = (id: string): id is Topic => (TOPICS as readonly string[]).includes(id);

/** A board is a topic or a breed, by its id. */
export const BoardId = v.pipe(
  v.string(),
  v.check((id) => isTopic(id) || !!findBreed(id), 'no-board'),
);
