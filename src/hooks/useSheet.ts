import { useCallback, useRef, useState } from 'react';
import type { AppPath } from '../features/links';
import { openPath } from '../store/navigator';

/** A sheet's state. A path given to `close` is opened once the sheet has left the screen. */
export function useSheet() {
  const [open, setOpen] = useState(false);
  const next = useRef<AppPath>(undefined);
  const show = useCallback(() => setOpen(true), []);
  function close(path?: AppPath) {
    next.current = path;
    setOpen(false);
  }
  const props = {
    open,
    onClose: () => close(),
    onClosed: () => next.current && openPath(next.current),
  };
  return { show, close, props };
}
