import { addDays, type Day } from '../time';
import { dayOfHijri, hijriOf, type HijriDate } from './hijri';

/** Hijri month and day, in the year's order. */
const DATES = {
  newYear: [1, 1],
  ashura: [1, 10],
  mawlid: [3, 12],
  isra: [7, 27],
  midShaban: [8, 15],
  ramadan: [9, 1],
  lastTenNights: [9, 21],
  eidAlFitr: [10, 1],
  tenDays: [12, 1],
  arafah: [12, 9],
  eidAlAdha: [12, 10],
  tashriq: [12, 11],
} as const;

type OccasionId = keyof typeof DATES;

/** A Hijri date's night comes before its day, so these begin on the civil day before. */
const NIGHTS: OccasionId[] = ['isra', 'midShaban', 'lastTenNights'];

export type Occasion = { id: OccasionId; date: HijriDate; day: Day; beginsOn: Day };

const IDS = Object.keys(DATES) as OccasionId[];

export const occasionOn = ({ month, day }: HijriDate): OccasionId | undefined =>
  IDS.find(id => DATES[id][0] === month && DATES[id][1] === day);

type Present = { id: OccasionId; when: 'tonight' | 'tomorrow' | null };

/** The occasion to name now. From Maghrib, that of the day whose `night` it is comes first. */
export function presentOccasion(today: Day, night: Day | null, offset: number): Present | null {
  const coming = night && occasionOn(hijriOf(night, offset));
  if (coming && NIGHTS.includes(coming)) return { id: coming, when: 'tonight' };
  if (coming) return { id: coming, when: night === today ? null : 'tomorrow' };
  const id = occasionOn(hijriOf(today, offset));
  return id && !(night && NIGHTS.includes(id)) ? { id, when: null } : null;
}

/** The next of each occasion from `from` on, the soonest first. */
export function upcomingOccasions(from: Day, offset: number): Occasion[] {
  const thisYear = hijriOf(from, offset).year;
  const inYear = (year: number) =>
    IDS.map(id => {
      const date = { year, month: DATES[id][0], day: DATES[id][1] };
      const day = dayOfHijri(date, offset);
      return { id, date, day, beginsOn: NIGHTS.includes(id) ? addDays(day, -1) : day };
    });
  return [thisYear, thisYear + 1]
    .flatMap(inYear)
    .filter(({ day }) => day >= from)
    .slice(0, IDS.length);
}
