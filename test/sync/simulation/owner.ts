import { deleteDog } from '@doglife/journal/dogs/delete-dog';
import { addDog, editDog, listDogs } from '@doglife/journal/dogs/dogs';
import { addEntry, deleteEntry, editEntry } from '@doglife/journal/entries/entries';
import { addPhoto } from '@doglife/journal/photos/files';
import { selectRecords } from '@doglife/journal/records/read';
import { must } from '../../../packages/journal/test/support/device';

export const entriesOf = (journal) =>
  selectRecords(journal, "records r WHERE kind = 'entry' ORDER BY id");

/** The words and photo ids in an entry, or in a failed write. */
export const contentOf = ({ text = '', otherTexts = [], photos = [] }) => [
  ...([text, ...otherTexts].join(' ').match(/word\d+x/g) ?? []),
  ...photos.map(({ id }) => id),
];

/** What an owner does, each action noting in the ledger what they may expect afterwards. */
export function ownerActions({ random, ledger, photo, membership }) {
  let words = 0;
  const newWord = () => `word${words++}x`;
  const visibility = () => random.pick(['private', 'household', 'friends', 'public']);
  const someDogIds = async (journal) => {
    const dogs = await listDogs(journal);
    return [random.pick(dogs), random.pick(dogs)].flatMap((dog) => dog?.id ?? []);
  };
  const maybePhoto = async (journal, percent = 20) =>
    random.chance(percent) ? [must(await addPhoto(journal, photo))] : [];

  async function write(device) {
    const { journal } = device;
    const entry = {
      dogIds: await someDogIds(journal),
      date: `2026-05-0${1 + random.below(9)}`,
      text: newWord(),
      photos: await maybePhoto(journal),
      visibility: visibility(),
    };
    const saved = await addEntry(journal, entry);
    if (saved.ok) ledger.wrote(device, saved.value, entry, contentOf(entry));
    membership?.wrote(journal.userId, contentOf(entry));
  }

  async function edit(device) {
    const { journal, openEditors } = device;
    const latest = random.pick(await entriesOf(journal));
    if (latest && random.chance(20)) return openEditors.push(latest);
    const seen = openEditors.pop() ?? latest;
    if (!seen) return;
    const wanted = { ...seen };
    if (random.chance(70)) wanted.text = newWord();
    if (random.chance(30)) wanted.otherTexts = [];
    if (random.chance(35)) wanted.visibility = visibility();
    if (random.chance(10)) wanted.dogIds = await someDogIds(journal);
    if (random.chance(30))
      wanted.photos = [...seen.photos.slice(random.below(2)), ...(await maybePhoto(journal))];
    const stored = (await entriesOf(journal)).find(({ id }) => id === seen.id);

    const saved = await editEntry(journal, seen, wanted);
    if (!saved.ok) return;
    const [before, after] = [contentOf(seen), contentOf(wanted)];
    ledger.gaveUp(before.filter((item) => !after.includes(item)));
    const added = after.filter((item) => !before.includes(item));
    ledger.wrote(device, saved.value, wanted, added);
    membership?.wrote(journal.userId, added);
    if (saved.value !== seen.id) ledger.moved(device, stored, saved.value, wanted);
  }

  async function remove({ journal }) {
    const entry = random.pick(await entriesOf(journal));
    if (entry && (await deleteEntry(journal, entry.id)).ok) ledger.deletedEntry(entry);
  }

  async function keepDogs(device) {
    const { journal } = device;
    const dog = random.pick(await listDogs(journal));
    const [photo = null] = await maybePhoto(journal, 40);
    if (!dog || random.chance(40))
      return must(await addDog(journal, { name: 'Bori', breed: 'mixed', sex: 'f', photo }));
    if (random.chance(60)) return editDog(journal, dog, { name: `Dog ${random.below(99)}`, photo });
    const own = await entriesOf(journal);
    if ((await deleteDog(journal, dog.id)).ok) ledger.deletedDog(journal.userId, dog, own);
  }

  return { write, edit, remove, keepDogs };
}
