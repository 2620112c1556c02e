import { listHiddenRecords } from '@doglife/domain/api/moderation';
import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/session/remote';
import { Badge } from '@/ui/notice';

export function HiddenBadge() {
  return <Badge isProblem icon="block" text={useTranslation().t('community.hidden')} />;
}

const HiddenIds = createContext<string[] | undefined>(undefined);

/** Fetches which of the owner's dogs and entries are hidden, once for all screens. */
export function HiddenRecords({ children }: { children: ReactNode }) {
  const { data } = useRemote(['hidden'], ({ api }) => api.call(listHiddenRecords, {}), {
    topics: [],
  });
  return <HiddenIds value={data?.ids}>{children}</HiddenIds>;
}

export function RecordHiddenBadge({ id }: { id: string }) {
  return use(HiddenIds)?.includes(id) ? <HiddenBadge /> : null;
}
