import type { Result } from '@doglife/domain/result';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useRef, useState } from 'react';
import type { ShownProblem } from '@/i18n/problems';
import { useAction } from './use-action';

/** An action that reports its progress. It stops when asked to, or when its screen is left. */
export function useLongAction<Progress>() {
  const action = useAction();
  const tag = useId();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [result, setResult] = useState<Progress | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);
  return {
    ...action,
    progress,
    result,
    stop: () => controller.current?.abort(),
    start(
      work: (options: {
        signal: AbortSignal;
        onProgress: (progress: Progress) => void;
      }) => Promise<Result<Progress, ShownProblem> | void>,
    ) {
      action.run<Progress>(
        () => {
          const { signal } = (controller.current = new AbortController());
          setProgress(null);
          setResult(null);
          // A phone that locks itself suspends the app. A browser may refuse, which does no harm.
          const awake = activateKeepAwakeAsync(tag).catch(() => undefined);
          return work({ signal, onProgress: setProgress }).finally(
            () => void awake.then(() => deactivateKeepAwake(tag)).catch(() => undefined),
          );
        },
        (value) => setResult(value ?? null),
      );
    },
  };
}
