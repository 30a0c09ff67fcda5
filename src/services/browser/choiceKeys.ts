import { withMark } from '../pageMarks';
import { allIn, hearFirst } from './page';

const GROUP = '[role="radiogroup"], [role="tablist"]';
const CHOICE = '[role="radio"], [role="tab"]';
const CHOSEN = '[aria-checked="true"], [aria-selected="true"]';

const isEnabled = (choice: Element) => choice.ariaDisabled !== 'true';

/** Done as Tab goes down, before the browser looks for the next stop, so renders pay nothing. */
function leaveOneStop(group: Element) {
  const choices = allIn(group, CHOICE).filter(isEnabled);
  const stop =
    choices.find(choice => choice === document.activeElement) ??
    choices.find(choice => choice.matches(CHOSEN)) ??
    choices[0];
  for (const choice of choices) choice.tabIndex = choice === stop ? 0 : -1;
}

function choiceAfter(key: string, from: HTMLElement, group: Element): HTMLElement | undefined {
  const all = allIn(group, CHOICE);
  const choices = all.filter(isEnabled);
  const { direction, overflowY } = getComputedStyle(group);
  // A list that scrolls by itself draws only the rows near the screen, so its ends are unknown.
  const hasEnds = overflowY !== 'auto';
  if (key === 'Home' || key === 'End') return hasEnds ? choices.at(key === 'End' ? -1 : 0) : from;

  const right = direction === 'rtl' ? -1 : 1;
  const down = { ArrowDown: 1, ArrowUp: -1 }[key];
  const step = down ?? { ArrowRight: right, ArrowLeft: -right }[key];
  if (!step) return undefined;
  if (down && group.matches(withMark('weeks'))) {
    const day = all[all.indexOf(from) + 7 * down];
    return day && isEnabled(day) ? day : from;
  }
  const at = choices.indexOf(from) + step;
  return hasEnds ? choices.at(at % choices.length) : (choices[at] ?? from);
}

/**
 * Makes each radio group and tab list one stop for Tab, with the arrow keys moving inside it.
 * They also choose a radio, unless choosing it would close its sheet or leave its screen.
 */
export function moveAmongChoices(): void {
  hearFirst('keydown', event => {
    if (event.key === 'Tab') return allIn(document, GROUP).forEach(leaveOneStop);
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    const from = event.target as HTMLElement;
    const group = from.matches(CHOICE) && from.closest(GROUP);
    const to = group && choiceAfter(event.key, from, group);
    if (!to) return;

    event.preventDefault();
    to.focus({ preventScroll: true });
    to.scrollIntoView({ block: 'nearest' });
    if (to.role === 'radio' && !to.matches(`${CHOSEN}, ${withMark('waitsForPress')}`)) to.click();
  });
}
