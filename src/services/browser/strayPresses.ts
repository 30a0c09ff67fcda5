import { hearFirst, openDialog } from './page';

/** A browser counts clicks only after the pointer has gone down, which is what closes a sheet. */
const DOUBLE_CLICK = { ms: 500, reach: 24 };

function drop(event: Event) {
  event.preventDefault();
  event.stopImmediatePropagation();
}

/**
 * The second half of a double click must not close the sheet that the first half opened, nor a
 * held key press the control that its first press handed the focus to.
 */
export function dropStrayPresses(): void {
  let first = { timeStamp: -Infinity, x: 0, y: 0 };
  hearFirst('pointerdown', event => {
    const { timeStamp, x, y } = event;
    const isSecond =
      timeStamp - first.timeStamp < DOUBLE_CLICK.ms &&
      Math.hypot(x - first.x, y - first.y) < DOUBLE_CLICK.reach;
    first = { timeStamp, x, y };
    if (isSecond && openDialog()?.contains(event.target as Node) === false) drop(event);
  });

  let pressed: EventTarget | null = null;
  hearFirst('keydown', event => {
    if (event.key !== 'Enter' && event.key !== ' ') return;
    if (!event.repeat) pressed = event.target;
    else if (event.target !== pressed) drop(event);
  });
}
