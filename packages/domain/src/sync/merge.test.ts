import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyEdit, editBetween, reconcile } from './merge';
import { extendTrail } from './trail';

const photo = (id) => ({ id, width: 4, height: 3 });
const base = {
  text: 'Park',
  otherTexts: [],
  photos: [photo('a'), photo('b')],
  dogIds: ['bori'],
  visibility: 'friends',
};
const both = (first, second) =>
  applyEdit(applyEdit(base, editBetween(base, first)), editBetween(base, second));

test('an edit carries the changed fields only', () => {
  expect(editBetween(base, { ...base, text: 'Beach' })).toEqual({
    changes: { text: 'Beach' },
    replaced: { text: 'Park' },
  });
  expect(editBetween(base, base)).toBeNull();
});

test('two texts written at once are both kept, and the same text once', () => {
  expect(both({ text: 'Duck' }, { text: 'Goose' })).toMatchObject({
    text: 'Goose',
    otherTexts: ['Duck'],
  });
  expect(both({ text: 'Duck' }, { text: 'Duck' })).toMatchObject({ text: 'Duck', otherTexts: [] });
  expect(both({ text: 'Duck' }, { text: '' })).toMatchObject({ text: '', otherTexts: ['Duck'] });
});

test('choosing a version drops only the versions that were seen', () => {
  const seen = both({ text: 'Duck' }, { text: 'Goose' });
  const current = applyEdit(seen, editBetween(base, { text: 'Swan' }));
  const chosen = applyEdit(current, editBetween(seen, { text: 'Duck', otherTexts: [] }));
  expect(chosen.text).toBe('Duck');
  expect(chosen.otherTexts).toContain('Swan');
});

test('the stricter of two visibilities set at once wins, in either order', () => {
  expect(both({ visibility: 'public' }, { visibility: 'household' }).visibility).toBe('household');
  expect(both({ visibility: 'household' }, { visibility: 'public' }).visibility).toBe('household');
});

test('photo lists keep the additions and removals of both sides', () => {
  const list = fc.shuffledSubarray(['a', 'b', 'c', 'd', 'e']);
  fc.assert(
    fc.property(list, list, (first, second) => {
      const edits = [first, second].map((ids) => ({
        changes: { photos: ids.map(photo) },
        replaced: { photos: base.photos },
      }));
      const expected = ['a', 'b', 'c', 'd', 'e'].filter((id) =>
        id <= 'b'
          ? first.includes(id) && second.includes(id)
          : first.includes(id) || second.includes(id),
      );
      expect(
        edits
          .reduce(applyEdit, base)
          .photos.map(({ id }) => id)
          .sort(),
      ).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test('of two copies the descendant wins, and diverged ones merge once', () => {
  const first = { fields: base, trail: '00000001' };
  const later = (text, stamp) => ({
    fields: { ...base, text },
    trail: extendTrail(first.trail, stamp),
  });
  const [duck, goose] = [later('Duck', '00000002'), later('Goose', '00000003')];
  expect(reconcile(first, duck, '00000009')).toBe(duck);
  expect(reconcile(duck, first, '00000009')).toBe(duck);

  const merged = reconcile(duck, goose, '00000009');
  expect(merged.fields).toMatchObject({ text: 'Duck', otherTexts: ['Goose'] });
  expect(reconcile(merged, goose, '0000000a')).toBe(merged);
  expect(reconcile(duck, merged, '0000000a')).toBe(merged);
});

test('one edit applied to two pasts gives two versions, neither taken for the other', () => {
  const [withDuck, without] = [extendTrail('00000001', '00000002'), '00000001'].map((trail) =>
    extendTrail(trail, '00000003'),
  );
  const theirs = { fields: { ...base, text: 'Goose', otherTexts: ['Duck'] }, trail: withDuck };
  const ours = { fields: { ...base, text: 'Goose' }, trail: without };
  expect(reconcile(ours, theirs, '00000009').fields.otherTexts).toEqual(['Duck']);
});
