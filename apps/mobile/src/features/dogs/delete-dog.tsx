import { deleteDog, previewDogDeletion } from '@doglife/journal/dogs/delete-dog';
import type { Dog } from '@doglife/journal/dogs/dogs';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/features/shell/delete-button';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';

export function DeleteDog({ dog, onDeleted }: { dog: Dog; onDeleted: () => void }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const { data: preview } = useJournalQuery(['dog-deletion', dog.id], ['entry', 'walk'], () =>
    previewDogDeletion(journal, dog.id),
  );
  if (!preview) return null;
  const lost = t('dogs.deleteMessage', {
    entries: t('dogs.entries', { count: preview.deleted.entry ?? 0 }),
    walks: t('dogs.walks', { count: preview.deleted.walk ?? 0 }),
    photos: t('dogs.photos', { count: preview.deletedPhotos }),
  });
  return (
    <DeleteButton
      label={t('dogs.delete')}
      title={t('dogs.deleteTitle', { name: dog.name })}
      message={preview.kept > 0 ? `${lost} ${t('dogs.deleteKept', { count: preview.kept })}` : lost}
      remove={() => deleteDog(journal, dog.id)}
      onDeleted={onDeleted}
    />
  );
}
