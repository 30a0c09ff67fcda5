import type { Platform } from 'react-native';
import type * as Sensors from 'react-native-sensors';
import {
  attitudeOfField,
  blended,
  headingOf,
  isEarthsField,
  scaled,
  type Vector,
} from '../../features/qibla/heading';
import { COMPASS_INTERVAL_MS, type Compass } from '../compass';

type Library = Pick<typeof Sensors, 'accelerometer' | 'magnetometer' | 'setUpdateIntervalForType'>;

/** Our patch of the library adds these. Accuracy runs from 0, unreliable, to 3. */
type Field = Sensors.SensorData & { accuracy: number; screenRotation: number };

const LEAST_ACCURACY = 2;
/** How much of each accelerometer sample counts as gravity and not as the hand's shaking. */
const GRAVITY_SHARE = 0.25;

export const phoneCompass = (sensors: Library, system: typeof Platform.OS): Compass => ({
  watch(listener) {
    sensors.setUpdateIntervalForType('accelerometer', COMPASS_INTERVAL_MS);
    sensors.setUpdateIntervalForType('magnetometer', COMPASS_INTERVAL_MS);
    const error = () => listener('missing');
    let up: Vector | undefined;

    const tilt = sensors.accelerometer.subscribe({
      error,
      next(sample) {
        // Android reports the push against gravity, and iOS gravity itself.
        const skyward = scaled(sample, system === 'ios' ? -1 : 1);
        up = blended(up ?? skyward, skyward, GRAVITY_SHARE);
      },
    });
    const north = sensors.magnetometer.subscribe({
      error,
      next(sample) {
        const field = sample as Field;
        const attitude = up && attitudeOfField(field, up);
        if (!attitude) return;
        listener({
          magneticHeading: headingOf(attitude, field.screenRotation),
          isReliable: field.accuracy >= LEAST_ACCURACY && isEarthsField(field),
        });
      },
    });
    return () => [tilt, north].forEach(subscription => subscription.unsubscribe());
  },
});
