import type { PhotoRef } from '@doglife/domain/photo';
import { TEXT_MAX } from '@doglife/domain/records/moment';
import { useTranslation } from 'react-i18next';
import { PhotosField } from '@/features/photos/photos-field';
import type { PhotoPicker } from '@/features/photos/use-photo-picker';
import { TextField } from '@/ui/text-field';

interface Story {
  text: string;
  photos: PhotoRef[];
}

interface StoryDraft {
  values: Story;
  change: (change: (values: Story) => Partial<Story>) => void;
}

/** The photos and text of an entry or a walk. */
export function StoryFields({
  draft: { values, change },
  picker,
  label,
  error,
}: {
  draft: StoryDraft;
  picker: PhotoPicker;
  label: string;
  error?: string;
}) {
  const { t } = useTranslation();
  return (
    <>
      <PhotosField
        photos={values.photos}
        picker={picker}
        onChange={(photos) => change(() => ({ photos }))}
      />
      <TextField
        multiline
        label={label}
        placeholder={t('entries.placeholder')}
        limit={TEXT_MAX}
        error={error}
        value={values.text}
        onChangeText={(text) => change(() => ({ text }))}
      />
    </>
  );
}
