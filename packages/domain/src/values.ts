import * as v from 'valibot';

/** A random UUID in lower case. Ids end up in file names, so nothing looser is accepted. */
export const Id = v.pipe(
  v.string(),
  v.regex(/^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/, 'invalid-id'),
);

export const wholeNumber = (min: number, max: number) =>
  v.pipe(
    v.number('not-a-number'),
    v.integer('not-a-number'),
    v.minValue(min, 'too-small'),
    v.maxValue(max, 'too-large'),
  );

/** Milliseconds since 1970 by the writer's clock: for showing and sorting, never to order writes. */
export const Instant = wholeNumber(0, Date.UTC(3000, 0));
