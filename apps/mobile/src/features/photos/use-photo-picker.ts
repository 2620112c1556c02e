import type { PhotoRef } from '@doglife/domain/photo';
import { PHOTOS_MAX } from '@doglife/domain/records/moment';
import { addPickedPhoto, type PickedPhoto } from '@doglife/journal/photos/import';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '@/i18n/problems';
import { pickPhotos, recoverPickedPhotos } from '@/platform/photos';
import type { PhotoSource } from '@/platform/picked-photo';
import { useJournal } from '@/session/journal-provider';

/** Adds picked photos one by one. A file that fails is named, and the others are kept. */
export function usePhotoPicker({
  max,
  taken,
  onAdd,
}: {
  max: number;
  taken: number;
  onAdd: (photo: PhotoRef) => void | Promise<void>;
}) {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const journal = useJournal();
  const [isBusy, setBusy] = useState(false);
  const [takenOn, setTakenOn] = useState<string | null>(null);
  const [messages, setMessages] = useState<string[]>([]);

  async function add(files: PickedPhoto[]) {
    const problems: string[] = [];
    let room = max - taken;
    let leftOut = 0;
    setBusy(true);
    for (const file of files) {
      if (room <= 0) {
        leftOut++;
        continue;
      }
      const added = await addPickedPhoto(journal, file);
      if (added.ok) {
        const { photo, date } = added.value;
        setTakenOn((before) => before ?? date);
        await onAdd(photo);
        room--;
      } else
        problems.push(
          t('entries.skipped', { name: file.name, reason: problemText(added.problem) }),
        );
    }
    for (const file of files) file.release?.();
    if (leftOut > 0) problems.push(t('entries.noRoom', { max, count: leftOut }));
    setMessages(problems);
    setBusy(false);
  }

  function report(error: unknown) {
    journal.reportError(error);
    setMessages([problemText({ code: 'unexpected' })]);
    setBusy(false);
  }

  const recover = useEffectEvent(() => {
    recoverPickedPhotos()
      .then((files) => (files.length > 0 ? add(files) : undefined))
      .catch(report);
  });
  useEffect(() => recover(), []);

  return {
    isBusy,
    hasRoom: taken < max,
    /** The day of the first picked photo that has one. */
    takenOn: taken > 0 ? takenOn : null,
    error: messages.join('\n') || undefined,
    pick(source: PhotoSource) {
      // iOS closes its picker first and then fetches the pictures, which from iCloud takes a while.
      setBusy(true);
      pickPhotos(source, max - taken)
        .then((picked) =>
          picked.ok ? add(picked.value) : setMessages([problemText(picked.problem)]),
        )
        .then(() => setBusy(false), report);
    },
  };
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;

interface WithPhotos {
  photos: PhotoRef[];
}

/** Adds to the end of a draft's photos. */
export function useDraftPicker(
  draft: { values: WithPhotos; change: (change: (values: WithPhotos) => WithPhotos) => void },
  max = PHOTOS_MAX,
): PhotoPicker {
  return usePhotoPicker({
    max,
    taken: draft.values.photos.length,
    onAdd: (photo) => draft.change(({ photos }) => ({ photos: [...photos, photo] })),
  });
}
