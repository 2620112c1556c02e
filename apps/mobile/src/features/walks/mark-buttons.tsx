import type { Recording } from '@doglife/journal/walks/recorder';
import { useTranslation } from 'react-i18next';
import { DogAvatar } from '@/features/dogs/dog-avatar';
import { useDogs } from '@/features/dogs/use-dogs';
import type { PhotoPicker } from '@/features/photos/use-photo-picker';
import { useAction } from '@/session/use-action';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ErrorBanner } from '@/ui/notice';
import { Text } from '@/ui/text';
import { withRecorder } from './use-live-walk';

/** With the portrait. Where that leaves no room, the buttons go below the name. */
const MIN_NAME_WIDTH = 88;

const counted = (label: string, count: number) => (count > 0 ? `${label} ${count}` : label);

/** One tap for each dog's pee and poop, and one for a photo. */
export function MarkButtons({ walk, picker }: { walk: Recording; picker: PhotoPicker }) {
  const { t } = useTranslation();
  const action = useAction();
  const dogs = useDogs()?.filter(({ id }) => walk.dogIds.includes(id));
  return (
    <Column gap="s">
      {dogs?.map((dog) => (
        <Row key={dog.id} wrap>
          <Row style={{ flexGrow: 1, flexBasis: MIN_NAME_WIDTH }}>
            <DogAvatar photo={dog.photo} size={36} />
            <Text variant="label" numberOfLines={1} style={{ flex: 1 }}>
              {dog.name}
            </Text>
          </Row>
          <Row>
            {(['pee', 'poop'] as const).map((type) => (
              <Button
                key={type}
                look="secondary"
                icon={type}
                label={counted(
                  t(`walks.${type}`),
                  walk.marks.filter((mark) => mark.type === type && mark.dogId === dog.id).length,
                )}
                aria-label={t('walks.markFor', { mark: t(`walks.${type}`), name: dog.name })}
                onPress={() =>
                  action.run(() => withRecorder((recorder) => recorder.mark(type, dog.id)))
                }
              />
            ))}
          </Row>
        </Row>
      ))}
      <Row>
        <Button
          look="secondary"
          icon="camera"
          label={counted(t('walks.photo'), walk.photos.length)}
          busy={picker.isBusy}
          disabled={!picker.hasRoom || picker.isBusy}
          style={{ flex: 1 }}
          onPress={() => picker.pick('camera')}
        />
        <IconButton
          icon="undo"
          label={t('walks.undo')}
          disabled={walk.marks.length === 0}
          onPress={() => action.run(() => withRecorder((recorder) => recorder.undoMark()))}
        />
      </Row>
      <ErrorBanner text={action.error ?? picker.error} />
    </Column>
  );
}
