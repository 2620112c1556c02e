import { anniversaryOf, dateParts } from '@doglife/domain/local-date';
import type { Dog } from '@doglife/journal/dogs/dogs';
import { listOnThisDay } from '@doglife/journal/timeline/search';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { openMoment } from '@/features/entries/open-moment';
import { Photo } from '@/features/photos/photo';
import { useToday } from '@/i18n/today';
import { useJournalQuery } from '@/session/queries';
import { Button } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { Banner } from '@/ui/notice';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export const useOnThisDay = (dogId: string, today: string) =>
  useJournalQuery(['on-this-day', dogId, today], ['entry'], (db) =>
    listOnThisDay(db, dogId, today, 5),
  ).data;

/**
 * Today's birthday or adoption day, and this day in earlier years. For a dog who has died it also
 * leads to her care and weights, since the Today strip no longer does.
 */
export function Memories({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const today = useToday();
  const moments = useOnThisDay(dog.id, today);
  const [age, yearsHome] = [dog.birthDate, dog.adoptedOn].map((date) =>
    date ? anniversaryOf(date, today) : 0,
  );
  return (
    <>
      {!!dog.diedOn && (
        <Button
          look="plain"
          icon="weight"
          label={t('care.past')}
          onPress={() => router.push(`/dogs/${dog.id}/care`)}
        />
      )}
      {!!age && (
        <Banner
          icon="birthday"
          text={t(dog.diedOn ? 'story.birthdayRemembered' : 'story.birthday', {
            name: dog.name,
            count: age,
          })}
        />
      )}
      {!!yearsHome && (
        <Banner
          icon="household"
          text={t('story.adoptionDay', { name: dog.name, count: yearsHome })}
        />
      )}
      {!!moments?.length && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: SPACE.s, flexGrow: 1 }}
        >
          {moments.map((moment, index) => (
            <Card key={index} style={{ width: 260, flexGrow: 1 }}>
              <Touchable label={null} onPress={() => openMoment(moment)}>
                <Row style={{ alignItems: 'stretch', minHeight: 80 }}>
                  {moment.photos[0] && (
                    <View style={{ width: 80 }}>
                      <Photo photo={moment.photos[0]} size="small" />
                    </View>
                  )}
                  <Column grow style={{ padding: SPACE.s, justifyContent: 'center' }}>
                    <Text variant="small" colour="accent">
                      {t('story.onThisDay', {
                        count: dateParts(today).year - dateParts(moment.date).year,
                      })}
                    </Text>
                    {!!moment.text && (
                      <Text variant="caption" numberOfLines={2}>
                        {moment.text}
                      </Text>
                    )}
                  </Column>
                </Row>
              </Touchable>
            </Card>
          ))}
        </ScrollView>
      )}
    </>
  );
}
