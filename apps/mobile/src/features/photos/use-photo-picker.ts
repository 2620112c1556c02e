import type { PhotoRef } from '@doglife/domain/photo';
import { addPhoto } from '@doglife/journal/photos/files';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '@/i18n/problems';
import { pickPhotos, recoverPickedPhotos } from '@/platform/photos';
import type { PhotoSource, PickedPhoto } from '@/platform/picked-photo';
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
  const [messages, setMessages] = useState<string[]>([]);

  async function add(files: PickedPhoto[]) {
    const problems: string[] = [];
    let [room, leftOut] = [max - taken, 0];
    setBusy(true);
    for (const file of files) {
      if (room <= 0) {
        leftOut++;
        continue;
      }
      const prepared = await file.prepare();
      const added = prepared.ok ? await addPhoto(journal, prepared.value) : prepared;
      if (added.ok) {
        await onAdd(added.value);
        room--;
      } else
        problems.push(
          t('entries.skipped', { name: file.name, reason: problemText(added.problem) }),
        );
    }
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
    error: messages.join('\n') || undefined,
    pick(source: PhotoSource) {
      pickPhotos(source, max - taken)
        .then((picked) =>
          picked.ok ? add(picked.value) : setMessages([problemText(picked.problem)]),
        )
        .catch(report);
    },
  };
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;
