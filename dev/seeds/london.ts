import type { Settings } from '../../src/features/settings';

export const ONBOARDED_IN_LONDON = {
  onboarded: true,
  language: 'en',
  hourCycle: 24,
  place: {
    lat: 51.50853,
    lng: -0.12574,
    elevation: 25,
    timezone: 'Europe/London',
    cityName: { en: 'London', ar: 'لندن' },
    country: 'GB',
    origin: 'manual',
  },
} satisfies Partial<Settings>;
