import type { PrayerServices } from '../groups/prayer';

export const prayerServices = (): PrayerServices => ({});
