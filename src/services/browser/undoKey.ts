import { withMark } from '../pageMarks';
import { hearFirst, openDialog } from './page';

/** A toast lies past the end of any list. So the next Tab goes to its Undo, and then carries on. */
export function tabToUndo(): void {
  const cameFrom = new WeakMap<Element, HTMLElement>();

  hearFirst('keydown', event => {
    const undo = event.key === 'Tab' && document.querySelector<HTMLElement>(withMark('undo'));
    if (!undo || openDialog()) return;
    const focused = event.target as HTMLElement;
    const origin = cameFrom.get(undo);

    if (focused === undo && origin) {
      origin.focus();
      if (event.shiftKey && document.activeElement === origin) event.preventDefault();
    } else if (!origin && focused !== undo && !event.shiftKey && !focused.matches(':read-write')) {
      cameFrom.set(undo, focused);
      undo.focus();
      event.preventDefault();
    }
  });
}
