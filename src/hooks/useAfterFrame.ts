import { startTransition, useEffect, useState } from 'react';
import { afterFrame } from '../utils/async';

/**
 * Takes each `value` once the frame that follows it is drawn, for work that must not hold that
 * frame back. `useDeferredValue` would start the work at once.
 */
export function useAfterFrame<T>(value: T, initial = value): T {
  const [taken, setTaken] = useState(() => initial);
  useEffect(() => {
    if (value !== taken) afterFrame(() => startTransition(() => setTaken(() => value)));
  }, [value, taken]);
  return taken;
}

/** False until a component's first frame is drawn. */
export const useHasPainted = () => useAfterFrame(true, false);
