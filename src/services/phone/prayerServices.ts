import type { PrayerServices } from '../groups/prayer';
import { httpTimesSource } from '../prayerTimes/httpTimesSource';

export const prayerServices = (): PrayerServices => ({ prayerTimes: httpTimesSource() });
