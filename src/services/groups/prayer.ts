export type PrayerServices = object;
