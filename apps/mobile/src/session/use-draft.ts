import { discardDraft, readDraft, saveDraft } from '@doglife/journal/store/drafts';
import { useEffect, useRef, useState } from 'react';
import { useJournal } from './journal-provider';

export interface Draft<Values> {
  key: string;
  values: Values;
  isChanged: boolean;
  /** Takes a function where the change depends on the values, as after an `await`. */
  change: (change: Partial<Values> | ((values: Values) => Partial<Values>)) => void;
  discard: () => Promise<void>;
}

/** A form's values, written to the journal as they change. Null until a stored draft is read. */
export function useDraft<Values extends object>(
  key: string,
  initial: Values,
): Draft<Values> | null {
  const journal = useJournal();
  const latest = useRef(initial);
  const [state, setState] = useState<{ values: Values; isChanged: boolean } | null>(null);

  useEffect(() => {
    readDraft<Values>(journal, key).then((stored) => {
      latest.current = stored ?? latest.current;
      setState({ values: latest.current, isChanged: !!stored });
    }, journal.reportError);
  }, [journal, key]);

  return (
    state && {
      key,
      ...state,
      change(change) {
        const values = {
          ...latest.current,
          ...(typeof change === 'function' ? change(latest.current) : change),
        };
        latest.current = values;
        setState({ values, isChanged: true });
        // A full disk is reported by Save; until then the values are safe on the screen.
        saveDraft(journal, key, values).catch(() => undefined);
      },
      discard: () => discardDraft(journal, key),
    }
  );
}
