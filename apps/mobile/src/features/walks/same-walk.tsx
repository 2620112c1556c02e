import { countAs, findSameWalk, isCountedOnce } from '@doglife/journal/walks/same-walk';
import type { Walk } from '@doglife/journal/walks/walks';
import { useTranslation } from 'react-i18next';
import { useIsMine, useMemberName } from '@/features/household/use-households';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/i18n/today';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Banner, ErrorBanner } from '@/ui/notice';
import { Section } from '@/ui/section';

export function SameWalkOffer() {
  const { t } = useTranslation();
  const journal = useJournal();
  const format = useFormat();
  const nameOf = useMemberName();
  const action = useAction();
  const today = useToday();
  const { data: pair } = useJournalQuery(['same-walk', today], ['walk'], () =>
    findSameWalk(journal, today),
  );
  if (!pair) return null;
  const { own, other } = pair;
  return (
    <Section
      title={t('household.sameWalk')}
      message={t('household.sameWalkMessage', {
        name: nameOf(other.authorId),
        when: `${format.day(own.date)}, ${format.time(own.at)}`,
      })}
    >
      <ErrorBanner text={action.error} />
      <Row wrap>
        <Button
          look="secondary"
          label={t('household.countOnce')}
          style={{ flexGrow: 1 }}
          onPress={() => action.run(() => countAs(journal, own, other))}
        />
        <Button
          look="plain"
          label={t('household.countBoth')}
          style={{ flexGrow: 1 }}
          onPress={() => action.run(() => countAs(journal, own, own))}
        />
      </Row>
    </Section>
  );
}

export function CountedOnce({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const isMine = useIsMine();
  const { data: isOnce } = useJournalQuery(['counted-once', walk.id, walk.sameAs], ['walk'], (db) =>
    isCountedOnce(db, walk),
  );
  if (!isOnce) return null;
  const undo = {
    label: t('household.countBoth'),
    onPress: () => action.run(() => countAs(journal, walk, walk)),
  };
  return (
    <Banner
      icon="household"
      text={action.error ?? t('household.countedOnce')}
      action={isMine(walk) ? undo : undefined}
    />
  );
}
