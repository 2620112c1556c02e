import { deleteOwn, markDone, type Reminder } from '@doglife/journal/care/reminders';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDogNames } from '@/features/dogs/use-dogs';
import { useAuthorOf, useIsMine } from '@/features/household/use-households';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/i18n/today';
import { useJournal } from '@/session/journal-provider';
import { useAction } from '@/session/use-action';
import { Button, IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface Props {
  reminder: Reminder;
  editable?: boolean;
  isOfOtherDog?: boolean;
}

export function ReminderRow({ reminder, editable, isOfOtherDog }: Props) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const format = useFormat();
  const today = useToday();
  const isMine = useIsMine();
  const authorOf = useAuthorOf();
  const { id, title, dogIds, dueOn, lastDone } = reminder;
  const names = useDogNames()(dogIds);
  const isDue = !!dueOn && dueOn <= today;
  // A turn that was ticked off early stays in view, and can be undone, until its day has passed.
  const isRecent = !!lastDone && (lastDone.date >= today || lastDone.dueOn >= today);
  const done = !dueOn || isRecent ? lastDone : null;
  const details = [
    // Done is for all of its dogs, whichever one's screen this is on.
    (dogIds.length > 1 || isOfOtherDog) && names,
    done &&
      [t('care.doneOn', { day: format.day(done.date, 'short') }), authorOf(done)]
        .filter(Boolean)
        .join(' '),
    dueOn && t(isDue ? 'care.due' : 'care.next', { day: format.day(dueOn, 'short') }),
  ];
  const words = (
    <>
      <Text variant="label">{title}</Text>
      <Text variant="caption" colour={action.error ? 'danger' : 'inkSoft'}>
        {action.error ?? details.filter(Boolean).join(' · ')}
      </Text>
    </>
  );
  return (
    <Row style={{ paddingVertical: SPACE.xs }}>
      <Icon name={done ? 'check' : 'reminder'} colour={isDue ? 'accent' : 'inkSoft'} />
      {editable && isMine(reminder) ? (
        <Touchable
          label={t('dogs.editNamed', { name: title })}
          accessibilityHint={details.filter(Boolean).join(', ')}
          style={{ flex: 1, justifyContent: 'center' }}
          onPress={() => router.push(`/reminders/${id}`)}
        >
          {words}
        </Touchable>
      ) : (
        <Column grow>{words}</Column>
      )}
      {done ? (
        isMine(done) && (
          <IconButton
            icon="undo"
            colour="inkSoft"
            label={t('care.undoNamed', { title })}
            onPress={() => action.run(() => deleteOwn(journal, done))}
          />
        )
      ) : (
        <Button
          look={isDue ? 'secondary' : 'plain'}
          label={t('common.done')}
          onPress={() => action.run(() => markDone(journal, reminder))}
        />
      )}
    </Row>
  );
}
