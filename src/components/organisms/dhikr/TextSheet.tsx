import { useRef } from 'react';
import { Sheet, type SheetProps } from '../Sheet';
import { TextActions, type Shareable } from './TextActions';

/** A sheet about one text. It closes before an action, whose toast or screen it would cover. */
export function TextSheet({
  plainText,
  cardPath,
  children,
  ...sheet
}: Omit<SheetProps, 'onClosed'> & Shareable) {
  const chosen = useRef<() => unknown>(null);

  function choose(action: () => unknown) {
    chosen.current = action;
    sheet.onClose();
  }
  function act() {
    chosen.current?.();
    chosen.current = null;
  }
  return (
    <Sheet {...sheet} onClosed={act}>
      {children}
      <TextActions plainText={plainText} cardPath={cardPath} run={choose} />
    </Sheet>
  );
}
