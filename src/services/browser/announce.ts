import { scriptOf } from '../../utils/text';

/** A region is spoken only if it was in the page, and empty, a moment before. */
const EMPTY_MS = 100;
/** Long enough to be spoken, and then it is not met again by someone who reads the page. */
const KEPT_MS = 5000;

let region: HTMLElement | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function newRegion() {
  const made = document.body.appendChild(document.createElement('div'));
  made.role = 'log';
  made.ariaLive = 'polite';
  made.style.cssText = 'position: fixed; width: 1px; height: 1px; overflow: hidden; opacity: 0';
  return made;
}

/** react-native-web's own `announceForAccessibility` does nothing. */
export function announce(text: string): void {
  const spoken = (region ??= newRegion());
  spoken.replaceChildren();
  clearTimeout(timer);
  timer = setTimeout(() => {
    spoken.lang = scriptOf(text) ?? document.documentElement.lang;
    spoken.append(text);
    timer = setTimeout(() => spoken.replaceChildren(), KEPT_MS);
  }, EMPTY_MS);
}
