import type { EntryPage, SharedEntry } from '@doglife/domain/api/neighbours';
import type { ReactElement } from 'react';
import { ItemMenu } from '@/features/moderation/item-menu';
import { PhotoCollage } from '@/features/photos/photo-collage';
import { RemotePhoto } from '@/features/photos/remote-photo';
import { RemoteList } from '@/features/shell/remote-list';
import { useFormat } from '@/i18n/format';
import type { Remote } from '@/session/remote';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { CardAvatar, openDog } from './dog-card';

export const nextEntries = ({ next }: EntryPage) => next;

interface Props {
  remote: Remote<EntryPage>;
  header?: ReactElement;
  empty: ReactElement;
  /** Names each entry's dogs, where the list is not one dog's. */
  withDogs?: boolean;
  isOwn?: boolean;
}

export function SharedEntries({ remote, withDogs, isOwn, ...rest }: Props) {
  const entries = remote.pages?.flatMap((page) => page?.entries ?? []);
  return (
    <RemoteList
      remote={remote}
      items={entries}
      renderItem={({ item }) => <SharedEntryCard entry={item} withDogs={withDogs} isOwn={isOwn} />}
      {...rest}
    />
  );
}

function SharedEntryCard({
  entry,
  withDogs,
  isOwn,
}: { entry: SharedEntry } & Pick<Props, 'withDogs' | 'isOwn'>) {
  const [dog] = entry.dogs;
  return (
    <Card role="article" style={{ marginBottom: SPACE.l }}>
      {withDogs && dog && (
        <Touchable
          label={null}
          style={{ flexDirection: 'row', alignItems: 'center', gap: SPACE.m, padding: SPACE.m }}
          onPress={() => openDog(dog.id)}
        >
          <CardAvatar dog={dog} size={36} />
          <Text variant="label">{entry.dogs.map(({ name }) => name).join(', ')}</Text>
        </Touchable>
      )}
      <PhotoCollage photos={entry.photos} Picture={RemotePhoto} />
      <Column gap="s" style={{ padding: SPACE.l }}>
        <Row>
          <Text variant="heading" style={{ flex: 1 }}>
            {useFormat().day(entry.date)}
          </Text>
          {!isOwn && <ItemMenu key={entry.id} type="entry" item={{ id: entry.id }} />}
        </Row>
        {!!entry.text && <Text>{entry.text}</Text>}
      </Column>
    </Card>
  );
}
