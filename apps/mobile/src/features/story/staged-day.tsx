import { isLocalDate } from '@doglife/domain/local-date';
import type { PhotoRef } from '@doglife/domain/photo';
import { fail } from '@doglife/domain/result';
import { reviewStaged, type StagedDay } from '@doglife/journal/photos/import';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/features/photos/photo';
import { useFormat } from '@/i18n/format';
import { today } from '@/i18n/today';
import { useJournal } from '@/session/journal-provider';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/date-field';
import { Icon } from '@/ui/icon';
import { Card, Row } from '@/ui/layout';
import { ErrorBanner } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const SHOWN = 12;

/** A day's photos. What is done applies to those that are ticked, or with none ticked to all. */
export function StagedDayCard({ day: { date, photos } }: { day: StagedDay }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const format = useFormat();
  const { accent } = useColours();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [given, setGiven] = useState(date);
  const [isDating, setDating] = useState(!date);
  const [shown, setShown] = useState(SHOWN);
  const ticked = photos.filter(({ id }) => tickedIds.includes(id));
  const meant = ticked.length > 0 ? ticked : photos;
  const toggle = ({ id }: PhotoRef) =>
    setTickedIds(
      tickedIds.includes(id) ? tickedIds.filter((other) => other !== id) : [...tickedIds, id],
    );
  async function giveDate() {
    if (!given || !isLocalDate(given)) return fail({ code: 'invalid-date' });
    return given > today() ? fail({ code: 'future-date' }) : reviewStaged(journal, meant, given);
  }
  return (
    <Card role="article" gap="s" style={{ padding: SPACE.m, marginBottom: SPACE.m }}>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        {date ? (
          <Touchable
            label={t('story.redate', { date: format.date(date) })}
            aria-expanded={isDating}
            style={{ flexDirection: 'row', alignItems: 'center', gap: SPACE.s }}
            onPress={() => setDating(!isDating)}
          >
            <Text variant="heading">{format.date(date)}</Text>
            <Icon name="edit" size={16} colour="inkSoft" />
          </Touchable>
        ) : (
          <Text variant="heading">{t('story.noDate')}</Text>
        )}
        <Button
          look="plain"
          label={t('story.leaveOut', { count: meant.length })}
          onPress={() => action.run(() => reviewStaged(journal, meant, null))}
        />
      </Row>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap' }}>
        {photos.slice(0, shown).map((photo, index) => (
          <Touchable
            key={photo.id}
            role="checkbox"
            aria-checked={ticked.includes(photo)}
            label={t('entries.photo', { number: index + 1, total: photos.length })}
            style={{ width: '25%', aspectRatio: 1, padding: 1 }}
            onPress={() => toggle(photo)}
          >
            <Photo photo={photo} size="small" />
            {ticked.includes(photo) && (
              <View
                style={{
                  position: 'absolute',
                  top: 5,
                  right: 5,
                  padding: 3,
                  borderRadius: 12,
                  backgroundColor: accent,
                }}
              >
                <Icon name="check" size={16} colour="onAccent" />
              </View>
            )}
          </Touchable>
        ))}
      </View>
      {photos.length > shown && (
        <Button look="plain" label={t('care.more')} onPress={() => setShown(shown + SHOWN * 4)} />
      )}
      {isDating && (
        <>
          <Text variant="caption" colour="inkSoft">
            {t(date ? 'story.redateMessage' : 'story.noDateMessage')}
          </Text>
          <DateField label={t('entries.date')} value={given} onChange={setGiven} />
          <Button
            look="secondary"
            label={t('story.giveDate', { count: meant.length })}
            onPress={() => action.run(giveDate, () => setDating(!date))}
          />
        </>
      )}
      <ErrorBanner text={action.error} />
    </Card>
  );
}
