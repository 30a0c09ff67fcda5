import type { Place } from '../../place/settings';
import { bundledZone, instantAt, MINUTE_MS, type Day } from '../../time';
import { timesForDay } from '../timesForDay';
import {
  holdsAt,
  mosqueDays,
  packMosqueDays,
  siteOf,
  type MosqueDay,
  type MosqueTable,
} from './mosqueTable';

/** Minutes from sunset. Mosques wait after it, some until dusk, but none breaks a fast before it. */
const LIKELY_MAGHRIB = { from: -5, to: 40 };
const DAYS_SAMPLED = 60;

/** Next month's file adds to this month's. A timetable from another town is replaced. */
export function withImport(
  stored: MosqueTable | null,
  { fileName, days }: { fileName: string; days: MosqueDay[] },
  place: Place,
): MosqueTable {
  const kept = stored && holdsAt(stored, place) ? mosqueDays(stored) : [];
  return { fileName, site: siteOf(place), ...packMosqueDays([...kept, ...days]) };
}

/** A day whose Maghrib is far from the place's sunset: another town's file, or no summer time. */
export function firstUnlikelyDay(days: MosqueDay[], place: Place): Day | null {
  const zone = bundledZone(place.timezone);
  const step = Math.ceil(days.length / DAYS_SAMPLED);
  const found = days.find(({ day, minutes }, index) => {
    if (index % step) return false;
    const { maghrib } = timesForDay({ ...siteOf(place), date: day, method: 0, asrSchool: 'shafi' });
    const after = (instantAt(day, minutes.maghrib, zone) - Date.parse(maghrib)) / MINUTE_MS;
    return after < LIKELY_MAGHRIB.from || after > LIKELY_MAGHRIB.to;
  });
  return found?.day ?? null;
}
