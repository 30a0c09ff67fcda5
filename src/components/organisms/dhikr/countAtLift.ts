import { Platform, type GestureResponderEvent } from 'react-native';
import { isStrayTap } from '../../atoms/strayTap';

/** How far past the edge a finger may lift. */
const MOST_SLIDE = 24;

function swallow(touch: Event) {
  if (touch.cancelable) touch.preventDefault();
  touch.stopPropagation();
}

function keepTouches(element: HTMLElement | null) {
  for (const name of ['touchstart', 'touchmove', 'touchend', 'touchcancel'])
    element?.addEventListener(name, swallow, { passive: false });
}

/**
 * Props that make a round button count each finger as it lifts. A browser's click comes a moment later,
 * and not at all if the finger slid or another was down. A phone's press needs none of this.
 */
export const countAtLift = (count: () => void): object | false =>
  Platform.OS === 'web' && {
    ref: keepTouches,
    // While the last tap's ripple still runs, the new count would wait for a frame of it.
    onPointerDown({ currentTarget }: React.PointerEvent) {
      for (const ripple of currentTarget.getAnimations({ subtree: true })) ripple.finish();
    },
    onPointerUp(event: React.PointerEvent & GestureResponderEvent) {
      if (event.pointerType === 'mouse') return;
      const { x, y, width, height } = event.currentTarget.getBoundingClientRect();
      const offCentre = Math.hypot(event.clientX - x - width / 2, event.clientY - y - height / 2);
      if (offCentre < width / 2 + MOST_SLIDE && !isStrayTap(event)) count();
    },
  };
