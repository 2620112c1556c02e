const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 5 * 60_000;

/** Repeats a task after doubling delays, spread so that phones do not all return at once. */
export function createBackoff(task: () => void) {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    /** Does nothing if a repeat is already due. */
    schedule(atLeastSeconds = 0) {
      if (timer !== undefined) return;
      const delay = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** failures++);
      timer = setTimeout(
        () => {
          timer = undefined;
          task();
        },
        Math.max(atLeastSeconds * 1000, delay * (0.5 + Math.random() / 2)),
      );
    },
    reset() {
      failures = 0;
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
