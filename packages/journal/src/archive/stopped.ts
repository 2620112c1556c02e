import { fail } from '@doglife/domain/result';

/** Ends a long run from deep inside it. Its message is the problem's code. */
export class Stopped extends Error {}

export const stopWith = (code: string) => (): Promise<never> => Promise.reject(new Stopped(code));

/** Null if the work ran to its end. */
export function unlessStopped(work: () => Promise<void>) {
  return work().then(
    () => null,
    (error: unknown) => {
      if (error instanceof Stopped) return fail({ code: error.message });
      throw error;
    },
  );
}
