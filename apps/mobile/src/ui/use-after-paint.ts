import { useEffect, useState } from 'react';

/** Follows a value a frame late, so that the answer to a tap shows before what is slow to draw. */
export function useAfterPaint<Value>(value: Value, first = value): Value {
  const [late, setLate] = useState(first);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // Not a transition: FlashList cannot be interrupted while it renders.
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setLate(value))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return late;
}
