import type { Result } from '@doglife/domain/result';
import { isOutOfSpace } from '@doglife/journal/store/out-of-space';
import { useRef, useState } from 'react';
import { type ShownProblem, useProblemText } from '@/i18n/problems';

/** Runs one action at a time, and keeps the reason for its failure in the user's words. */
export function useAction() {
  const problemText = useProblemText();
  const running = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<ShownProblem | null>(null);

  async function run<Value>(
    action: () => Promise<Result<Value, ShownProblem> | void>,
    onDone?: (value: Value) => void,
  ) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(null);
    const result = await action().catch((error: unknown) => {
      const isFull = isOutOfSpace(error);
      if (!isFull) console.error(error);
      return { ok: false, problem: { code: isFull ? 'disk-full' : 'unexpected' } } as const;
    });
    running.current = false;
    setBusy(false);
    if (result && !result.ok) setProblem(result.problem);
    else onDone?.((result ? result.value : undefined) as Value);
  }

  return {
    isBusy,
    run: <Value>(...call: Parameters<typeof run<Value>>) => void run(...call),
    /** The problem's text, whichever field it is about. */
    error: problem ? problemText(problem) : undefined,
    errorOf: (field: string) => (problem?.field === field ? problemText(problem) : undefined),
  };
}
