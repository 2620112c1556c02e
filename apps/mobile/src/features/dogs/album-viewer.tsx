import type { PhotoRef } from '@doglife/domain/photo';
import { countPhotos, type Moment, MOMENT_TOPICS } from '@doglife/journal/timeline/timeline';
import { openMoment } from '@/features/entries/open-moment';
import { PhotoViewer } from '@/features/photos/photo-viewer';
import { useFormat } from '@/i18n/format';
import { useJournalQuery } from '@/session/queries';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

interface Props {
  dogId: string;
  items: { moment: Moment; photo: PhotoRef }[];
  start: number;
  onEndReached: () => void;
  onClose: () => void;
}

/** An album's photos one by one, each with the way to its entry. */
export function AlbumViewer({ dogId, ...props }: Props) {
  const format = useFormat();
  const { data: total } = useJournalQuery(['photo-count', dogId], MOMENT_TOPICS, (db) =>
    countPhotos(db, dogId),
  );
  const caption = ({ moment }: { moment: Moment }) => (
    <Touchable
      label={null}
      onPress={() => {
        props.onClose();
        openMoment(moment);
      }}
    >
      <Row>
        <Column grow gap="xs">
          <Text variant="heading">{format.day(moment.date)}</Text>
          <Text numberOfLines={3}>{moment.text}</Text>
        </Column>
        <Icon name="forward" colour="inkSoft" />
      </Row>
    </Touchable>
  );

  return <PhotoViewer {...props} total={total} captionOf={caption} />;
}
