import { moveAmongChoices } from './choiceKeys';
import { keepFocus } from './keepFocus';
import { dropStrayPresses } from './strayPresses';
import { tabNamer } from './tabTitle';
import { tabToUndo } from './undoKey';

/** Gives the page what a browser's users expect, and phones do by themselves or do not need. */
export function adaptPage(): void {
  keepFocus(tabNamer());
  tabToUndo();
  moveAmongChoices();
  dropStrayPresses();
  // A finger on the seek bar, or past the last page, would otherwise be the browser's own Back.
  if (navigator.maxTouchPoints > 0) document.documentElement.style.overscrollBehavior = 'none';
}
