const isShown = (element: Element) =>
  element.checkVisibility() && !element.closest('[aria-hidden="true"]');

/** The topmost sheet or dialog, or else the heading of the screen that is showing. */
const presentPlace = () =>
  [...document.querySelectorAll<HTMLElement>('[role="dialog"]')].findLast(isShown) ??
  [...document.querySelectorAll('h1')].find(isShown);

/**
 * Moves the focus into each screen and sheet that opens, and back to where it was on return.
 * Phones do this themselves; a browser drops the focus when its element is hidden.
 */
export function keepFocus(): void {
  const lastFocusIn = new WeakMap<Element, HTMLElement>();
  let place: HTMLElement | undefined;
  let frame = 0;

  function follow() {
    const left = place;
    place = presentPlace();
    if (!place || place === left) return;
    const focused = document.activeElement;
    const reach = place.role === 'dialog' ? place : document.body;
    if (focused && focused !== document.body && reach.contains(focused) && isShown(focused)) return;

    const last = lastFocusIn.get(place);
    if (last && isShown(last)) return last.focus({ preventScroll: true });
    place.tabIndex = -1;
    place.style.outline = 'none';
    place.focus({ preventScroll: true });
  }

  document.addEventListener('focusin', ({ target }) => {
    const within = presentPlace();
    if (within && target instanceof HTMLElement) lastFocusIn.set(within, target);
  });
  new MutationObserver(() => {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(follow);
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['aria-hidden'] });
}
