import { createHash } from 'node:crypto';

/** Every choice of a run comes from its seed. */
export function seeded(seed) {
  let count = 0;
  const bytes = () => createHash('md5').update(`${seed}/${count++}`).digest();
  const below = (limit) => bytes().readUInt32BE() % limit;
  return {
    below,
    chance: (percent) => below(100) < percent,
    pick: (items) => items[below(items.length || 1)],
    id: () =>
      bytes()
        .toString('hex')
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}
