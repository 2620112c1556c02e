import type { Kind } from '@doglife/domain/records/kinds';
import type { JournalRecord } from '@doglife/journal/records/read';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useRecord } from '@/session/queries';
import { GoneScreen } from './dead-ends';

interface Props<K extends Kind> {
  kind: K;
  /** An editor stays open on a record that is deleted under it, so that nothing typed is lost. */
  isEditor?: boolean;
  children: (record: JournalRecord<K>) => ReactNode;
}

/** Shows the record that the route's `id` names. */
export function WithRecord<K extends Kind>({ kind, isEditor, children }: Props<K>) {
  const { data: record, isFetching } = useRecord(kind, useLocalSearchParams<{ id: string }>().id);
  const [first, setFirst] = useState<JournalRecord<K> | null>(null);
  // An editor must not start from a copy that is about to be replaced.
  if (record && !first && !isFetching) setFirst(record);
  const shown = isEditor ? first : record;
  if (shown) return children(shown);
  return record === null ? <GoneScreen /> : null;
}
