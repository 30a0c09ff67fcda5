import { afterFrame } from '../../utils/async';
import { withMark } from '../pageMarks';
import { allIn, isShown, openDialog, screenHeading } from './page';

/** `gap` is a live range, so it still says where the control stood once that is removed. */
type Spot = { control: HTMLElement; gap: Range };

const presentPlace = () => openDialog() ?? screenHeading();

const controlsIn = (parent: ParentNode) =>
  allIn(
    parent,
    '[tabindex="0"], h1[tabindex], [role="radio"], [role="tab"], input, textarea',
  ).filter(isShown);

const nameOf = (control: Element) => `${control.role} ${control.ariaLabel ?? control.textContent}`;

/** The control after a gap or, at the end of a list, the first one of the row before. */
function nearestTo(gap: Range, around: Element | null): HTMLElement | undefined {
  if (!around) return undefined;
  const controls = controlsIn(around);
  const lastRow = [...around.children].find(row => row.contains(controls.at(-1) ?? null));
  return (
    controls.find(control => gap.comparePoint(control, 0) >= 0) ??
    controls.find(control => lastRow?.contains(control)) ??
    nearestTo(gap, around.parentElement)
  );
}

function focusOn(control: HTMLElement) {
  // A `disabled` button cannot hold the focus. Its `aria-disabled` stays, and it ignores presses.
  control.removeAttribute('disabled');
  control.focus({ preventScroll: true });
  if (control.matches(':focus-visible')) control.scrollIntoView({ block: 'nearest' });
}

/**
 * Moves the focus into each screen and sheet that opens, back to where it was on return, and to
 * the nearest control when its own is removed. A browser would drop it each time.
 */
export function keepFocus(onNewPlace: () => void): void {
  const spots = new WeakMap<Element, Spot>();
  let added = new WeakSet<Node>();
  let place: HTMLElement | undefined;
  let holder: HTMLElement | undefined;
  let isDue = false;

  const isNew = (node: Node | null): boolean =>
    !!node && (added.has(node) || isNew(node.parentNode));

  function remember(control: HTMLElement) {
    holder = control;
    const within = presentPlace();
    if (!within || control.matches(withMark('undo'))) return;
    const gap = spots.get(within)?.gap ?? new Range();
    gap.setStartBefore(control);
    gap.collapse(true);
    spots.set(within, { control, gap });
  }

  /** The control itself, or its like if it was drawn anew elsewhere, or else its neighbour. */
  const heirTo = ({ control, gap }: Spot, reach: Element) =>
    isShown(control)
      ? control
      : (controlsIn(reach).find(other => isNew(other) && nameOf(other) === nameOf(control)) ??
        nearestTo(gap, gap.startContainer as Element));

  function follow() {
    const left = place;
    place = presentPlace();
    if (!place) return;
    const reach = place.role === 'dialog' ? place : document.body;
    if (place !== left) {
      // Keeps a screen reader out of the screen behind a sheet.
      if (reach === place) place.ariaModal = 'true';
      onNewPlace();
    } else if (!holder || holder.isConnected) {
      if (holder === document.activeElement && isNew(holder)) {
        remember(holder);
        focusOn(holder);
      }
      return;
    }
    const focused = document.activeElement;
    if (focused && focused !== document.body && reach.contains(focused) && isShown(focused)) return;

    const spot = spots.get(place);
    const heir = spot && heirTo(spot, reach);
    if (heir && reach.contains(heir)) return focusOn(heir);
    place.tabIndex = -1;
    place.style.outline = 'none';
    place.focus({ preventScroll: true });
  }

  document.addEventListener('focusin', ({ target }) => {
    if (target instanceof HTMLElement) remember(target);
  });
  new MutationObserver(changes => {
    for (const { addedNodes } of changes) addedNodes.forEach(node => added.add(node));
    if (holder?.hasAttribute('disabled')) focusOn(holder);
    if (isDue) return;
    isDue = true;
    afterFrame(() => {
      isDue = false;
      follow();
      added = new WeakSet();
    });
  }).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden', 'disabled'],
  });
}
