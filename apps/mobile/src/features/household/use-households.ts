import { mayWrite } from '@doglife/domain/records/rules';
import { listHouseholds, storedHouseholds } from '@doglife/journal/account';
import type { JournalRecord } from '@doglife/journal/records/read';
import { useTranslation } from 'react-i18next';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';

export const useHouseholds = () =>
  useJournalQuery(['households'], [storedHouseholds.topic], listHouseholds).data;

/** Whether a record is the user's to change. */
export function useIsMine() {
  const households = useHouseholds();
  const { userId } = useJournal();
  return (record: JournalRecord) =>
    mayWrite(
      userId,
      record,
      households?.find(({ id }) => id === record.householdId)?.keeperId ?? '',
    );
}

export function useMemberName() {
  const { t } = useTranslation();
  const members = useHouseholds()?.flatMap((household) => household.members);
  return (userId: string) =>
    members?.find(({ id }) => id === userId)?.nickname ?? t('household.formerMember');
}

/** "by Joon", where there is more than one person who could have written it. */
export function useAuthorOf() {
  const { t } = useTranslation();
  const households = useHouseholds();
  const nameOf = useMemberName();
  const { userId } = useJournal();
  return ({ authorId, householdId }: JournalRecord) => {
    const isShared =
      authorId !== userId ||
      (households?.find(({ id }) => id === householdId)?.members.length ?? 0) > 1;
    return isShared && households ? t('household.by', { name: nameOf(authorId) }) : '';
  };
}
