import { sixTimes, type SixTimes } from '../../src/features/prayer';
import { calculator } from '../../src/features/prayer/calculation';
import { addDays, MINUTE_MS } from '../../src/features/time';
import { momentOf } from '../../src/features/values';
import type { PrayerTimesSource } from '../../src/services/prayerTimes/prayerTimesSource';
import { range } from '../../src/utils/numbers';

export const BEHAVIOURS = ['fixed times', 'delay', 'time out', 'refuse'] as const;

const DELAY_MS = 3000;

/** Minutes from the calculation. Isha is too far out to be taken, so the log has something in it. */
const GAPS: SixTimes<number> = { fajr: 2, sunrise: 0, dhuhr: 1, asr: -1, maghrib: 2, isha: 6 };

/** A service that is always the same minutes away from the device, and contacts nothing. */
export const fixedTimesSource = (behaviour: () => string): PrayerTimesSource => ({
  async fetchDays(lat, lng, method, asrSchool, from, days, details) {
    const chosen = behaviour();
    if (chosen === 'refuse') throw new Error('The stand-in refuses');
    if (chosen === 'time out') await new Promise(() => {});
    if (chosen === 'delay') await new Promise(resolve => setTimeout(resolve, DELAY_MS));
    const calculate = calculator({ lat, lng, method, asrSchool, ...details });
    return range(0, days - 1).map(count => {
      const date = addDays(from, count);
      const { times } = calculate(date);
      return { date, ...sixTimes(name => momentOf(times[name] + GAPS[name] * MINUTE_MS)) };
    });
  },
});
