import { useCallback, useRef, useState } from 'react';

/** A sheet's state. Spread `props` on the sheet. */
export function useSheet() {
  const [open, setOpen] = useState(false);
  const afterwards = useRef<() => unknown>(null);
  const show = useCallback(() => setOpen(true), []);
  const close = () => setOpen(false);

  function onClosed() {
    afterwards.current?.();
    afterwards.current = null;
  }

  return {
    props: { open, onClose: close, onClosed },
    show,
    close,
    /** Gives a handler that closes the sheet and acts at once. A second tap as it leaves does nothing. */
    closing:
      <Given extends unknown[]>(act: (...given: Given) => unknown) =>
      (...given: Given) => {
        close();
        return open && act(...given);
      },
    /** Acts once the sheet has left the screen, as opening another screen must. */
    closeThen(act: () => unknown) {
      afterwards.current = act;
      close();
    },
  };
}

export type SheetControls = ReturnType<typeof useSheet>;
