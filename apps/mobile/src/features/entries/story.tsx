import { textsBeside } from '@doglife/domain/sync/merge';
import { editRecord } from '@doglife/journal/records/write';
import type { Moment } from '@doglife/journal/timeline/timeline';
import { editWalk } from '@doglife/journal/walks/walks';
import { useTranslation } from 'react-i18next';
import { PhotoCollage } from '@/features/photos/photo-collage';
import { useJournal } from '@/session/journal-provider';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { Banner, ErrorBanner } from '@/ui/notice';
import { Text } from '@/ui/text';

/** A moment's photos and its whole text, or the versions of it to choose from. */
export function Story({ moment }: { moment: Moment }) {
  return (
    <>
      {moment.photos.length > 0 && (
        <Card>
          <PhotoCollage photos={moment.photos} />
        </Card>
      )}
      {moment.otherTexts.length > 0 ? (
        <Versions moment={moment} />
      ) : (
        !!moment.text && <Text selectable>{moment.text}</Text>
      )}
    </>
  );
}

function Versions({ moment }: { moment: Moment }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const versions = textsBeside('', [moment.text, ...moment.otherTexts]);
  const keep = (text: string) =>
    action.run(() =>
      moment.kind === 'walk'
        ? editWalk(journal, moment, { text, otherTexts: [] })
        : journal.write((tx) => editRecord<'entry'>(tx, moment, { text, otherTexts: [] })),
    );
  return (
    <>
      <Banner icon="edit" text={t('entries.versionsMessage')} />
      {versions.map((text) => (
        <Card key={text} padded gap="m">
          <Text selectable>{text}</Text>
          <Button look="secondary" label={t('entries.keepThis')} onPress={() => keep(text)} />
        </Card>
      ))}
      <ErrorBanner text={action.error} />
      {versions.length > 1 && (
        <Button label={t('entries.keepAll')} onPress={() => keep(versions.join('\n\n'))} />
      )}
    </>
  );
}
