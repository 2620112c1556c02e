import type { Moment } from '@doglife/journal/timeline/timeline';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DogAvatar } from '@/features/dogs/dog-avatar';
import { useDogs } from '@/features/dogs/use-dogs';
import { useAuthorOf, useIsMine } from '@/features/household/use-households';
import { RefusalBanner } from '@/features/sync/sync-badge';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { addressOf } from './open-moment';

interface Props {
  moment: Moment;
  /** A walk's dogs, where they are of several households. */
  dogIds?: string[];
  children: ReactNode;
}

/** The page of an entry or a walk: its day, its writer, and its dogs as old as they were. */
export function MomentScreen({ moment, dogIds, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const isMine = useIsMine();
  const authorOf = useAuthorOf();
  const dogs = useDogs()?.filter(({ id }) => (dogIds ?? moment.dogIds).includes(id));
  const details = [
    format.weekdayName(moment.date),
    moment.kind === 'walk' && format.time(moment.at),
    authorOf(moment),
  ];
  return (
    <Screen
      right={
        isMine(moment) && (
          <Button
            look="plain"
            icon="edit"
            label={t('common.edit')}
            onPress={() => router.push(`${addressOf(moment)}/edit`)}
          />
        )
      }
      notice={<RefusalBanner record={moment} />}
    >
      <Column gap="xs">
        <Text variant="label" colour="accent">
          {details.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="display" role="heading">
          {format.date(moment.date)}
        </Text>
      </Column>
      <Row wrap gap="l">
        {dogs?.map((dog) => (
          <Row key={dog.id} style={{ flexShrink: 1 }}>
            <DogAvatar photo={dog.photo} size={40} />
            <Column style={{ flexShrink: 1 }}>
              <Text variant="label">{dog.name}</Text>
              {!!format.age(dog, moment.date) && (
                <Text variant="caption" colour="inkSoft">
                  {format.age(dog, moment.date)}
                </Text>
              )}
            </Column>
          </Row>
        ))}
      </Row>
      {children}
    </Screen>
  );
}
