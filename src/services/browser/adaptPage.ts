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
}
