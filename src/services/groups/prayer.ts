import type { PrayerTimesSource } from '../prayerTimes/prayerTimesSource';

export type PrayerServices = { prayerTimes: PrayerTimesSource };
