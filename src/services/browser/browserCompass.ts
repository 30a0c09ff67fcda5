import { attitudeOfAngles, headingOf } from '../../features/qibla/heading';
import { withinCircle } from '../../utils/angles';
import type { Compass, CompassReading } from '../compass';

/** Safari gives a heading of its own, and its error in degrees, in place of absolute angles. */
type Orientation = DeviceOrientationEvent & {
  webkitCompassHeading?: number;
  webkitCompassAccuracy?: number;
};

type Page = Pick<Window, 'addEventListener' | 'removeEventListener' | 'screen'> & {
  DeviceOrientationEvent?: { prototype: object; requestPermission?: () => Promise<string> };
};

const LARGEST_ERROR = 20;

function readingOf(event: Orientation, screenRotation: number): CompassReading | 'missing' {
  const { alpha, beta, gamma, webkitCompassHeading, webkitCompassAccuracy: error = -1 } = event;
  if (webkitCompassHeading !== undefined) {
    const magneticHeading = withinCircle(webkitCompassHeading + screenRotation);
    return { magneticHeading, isReliable: error >= 0 && error <= LARGEST_ERROR };
  }
  if (!event.absolute || alpha === null) return 'missing';
  const attitude = attitudeOfAngles(alpha, beta ?? 0, gamma ?? 0);
  return { magneticHeading: headingOf(attitude, screenRotation), isReliable: true };
}

export const browserCompass = (page: Page): Compass => ({
  watch(listener) {
    const hasAbsolute = Reflect.has(page, 'ondeviceorientationabsolute');
    const type = hasAbsolute ? 'deviceorientationabsolute' : 'deviceorientation';
    const onTurn = (event: Orientation) =>
      listener(readingOf(event, page.screen.orientation.angle));
    // Safari asks only just after a tap, and sends nothing until it has.
    page.DeviceOrientationEvent?.requestPermission?.().catch(() => {});
    page.addEventListener(type, onTurn);
    return () => page.removeEventListener(type, onTurn);
  },
});
