import * as v from 'valibot';
import { Cell } from '../geo/cell';
import { PhotoRef } from '../photo';
import { Id } from '../values';
import { endpoint, Nothing } from './endpoint';

export const PRESENCE_DAYS = 7;
export const MIN_COUNTED_DOGS = 3;
export const MAX_CELLS_PER_DAY = 30;

/** All that anyone outside its household learns of a dog. */
export const DogCard = v.object({
  id: Id,
  name: v.string(),
  breed: v.string(),
  breedName: v.string(),
  /** By calendar months, so that the day on which it changes does not give the birthday away. */
  ageMonths: v.nullable(v.number()),
  photo: v.nullable(PhotoRef),
});
export type DogCard = v.InferOutput<typeof DogCard>;

export const SharedEntry = v.object({
  id: Id,
  date: v.string(),
  text: v.string(),
  photos: v.array(PhotoRef),
  /** Only those of its dogs that the viewer may see. */
  dogs: v.array(DogCard),
});
export type SharedEntry = v.InferOutput<typeof SharedEntry>;

/** `next` is the `before` of the following page. */
export const EntryPage = v.object({ entries: v.array(SharedEntry), next: v.nullable(Id) });
export type EntryPage = v.InferOutput<typeof EntryPage>;

/** From a hello link: it shows a friends-only dog to whoever has it, and lets them ask. */
export const HelloCode = v.optional(v.pipe(v.string(), v.maxLength(100)));

/** Answers as it would to someone with no ties to any dog. */
const asStranger = v.optional(v.boolean());

export const searchNeighbourhood = endpoint({
  method: 'POST',
  path: '/api/neighbourhood/search',
  summary: 'The dogs lately active in a cell and the cells around it',
  access: 'signed-in',
  input: v.object({ cell: Cell }),
  output: v.object({
    /** Cells that have dogs. One with only a few has no count. */
    cells: v.array(v.object({ cell: Cell, count: v.optional(v.number()) })),
    dogs: v.array(DogCard),
  }),
});

export const reportPresence = endpoint({
  method: 'PUT',
  path: '/api/neighbourhood/presence',
  summary: 'Note the cell of an owner who has agreed to be shown, or agree with `join`',
  access: 'signed-in',
  input: v.object({ cell: v.nullable(Cell), join: v.optional(v.boolean()) }),
  output: Nothing,
});

export const getDogCard = endpoint({
  method: 'POST',
  path: '/api/dogs/:id/card',
  summary: 'A dog as the caller may see it',
  access: 'signed-in',
  input: v.object({ id: Id, hello: HelloCode, asStranger }),
  output: DogCard,
});

export const listDogEntries = endpoint({
  method: 'POST',
  path: '/api/dogs/:id/entries',
  summary: "A dog's shared entries that the caller may see, newest first",
  access: 'signed-in',
  input: v.object({ id: Id, before: v.nullish(Id), asStranger }),
  output: EntryPage,
});
