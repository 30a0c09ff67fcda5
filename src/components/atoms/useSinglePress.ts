import { useRef, useState } from 'react';

/** Ignores presses while the work of the last one is under way, so a double tap saves once. */
export function useSinglePress(onPress: () => unknown) {
  const pending = useRef(false);
  const [isBusy, setBusy] = useState(false);

  function press() {
    if (pending.current) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;
    pending.current = true;
    setBusy(true);
    void work.finally(() => {
      pending.current = false;
      setBusy(false);
    });
  }
  return { press, isBusy };
}
