import { clamp } from '../../utils/numbers';
import { MINUTE_MS, type Instant } from '../time';
import type { Prayer, SixTimes } from './prayers';

/** Minutes that the user adds to each prayer. */
export type Offsets = Record<Prayer, number>;

type Neighbours = { lastIsha: Instant; nextFajr: Instant };

/** Moves each prayer by its offset, but never as far as the time before or after it. */
export function withOffsets(times: SixTimes, offsets: Offsets, around: Neighbours): SixTimes {
  const moved = (prayer: Prayer, time = times[prayer]) => time + offsets[prayer] * MINUTE_MS;
  const between = (prayer: Prayer, before: Instant, after: Instant) =>
    clamp(moved(prayer), before + MINUTE_MS, after - MINUTE_MS);
  const latest = (prayer: Prayer, time: Instant, limit: Instant) =>
    Math.min(Math.max(time, moved(prayer, time)), limit - MINUTE_MS);

  // Where two offsets collide the delay wins, since an early prayer is the worse fault.
  const ishaLimit = latest('isha', times.isha, around.nextFajr);
  const maghribLimit = latest('maghrib', times.maghrib, ishaLimit);
  const fajr = between('fajr', latest('isha', around.lastIsha, times.fajr), times.sunrise);
  const dhuhr = between('dhuhr', times.sunrise, latest('asr', times.asr, maghribLimit));
  const asr = between('asr', dhuhr, maghribLimit);
  const maghrib = between('maghrib', asr, ishaLimit);
  const isha = between('isha', maghrib, around.nextFajr);
  return { fajr, sunrise: times.sunrise, dhuhr, asr, maghrib, isha };
}
