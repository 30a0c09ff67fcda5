import { addDays, DAY_MS, dayAt, MINUTE_MS, type Instant } from '../time';
import { MOST_PENDING, type Alert } from './alert';
import { occurrencesOn, type AlertSources, type Occurrence } from './occurrences';
import { wantsAlerts } from './wishes';

type ArmedAdhan = Pick<Alert, 'id' | 'at'>;

type PlanInput = AlertSources & {
  now: Instant;
  limit: number;
  /** The last plan's `armed`. */
  armed?: ArmedAdhan[];
  testAt?: Instant;
};

/** When the last alert is due, and the first before it that had to be left out. */
export type Reach = { until: Instant; firstLeftOut?: Instant };

type Plan = { occurrences: Occurrence[]; reach: Reach | null; armed: ArmedAdhan[] };

const MOST_DAYS = 90;
const RENEW_AFTER_MS = 10 * MINUTE_MS;
/** The most that refinement moves a time, and more than a fresh position in one town does. */
const SAME_ADHAN_WITHIN_MS = 5 * MINUTE_MS;
/** Longer than a notification's sound can be. */
const AFTER_ADHAN_MS = 30_000;

/** Who gets a slot first. Within a claim, and after the last, the sooner alert wins. */
const CLAIMS: { days: number; holds: (kind: Occurrence['kind']) => boolean }[] = [
  { days: 3, holds: kind => kind === 'adhan' },
  { days: 1, holds: () => true },
  { days: 6, holds: kind => kind === 'adhan' },
  { days: 6, holds: kind => kind === 'fasting' },
  { days: 3, holds: kind => kind !== 'salawat' },
];
const CLAIMED_DAYS = Math.max(...CLAIMS.map(({ days }) => days));

const byTime = (a: Occurrence, b: Occurrence) => a.at - b.at;

function claimOf({ kind, at }: Occurrence, now: Instant): number {
  const claim = CLAIMS.findIndex(({ days, holds }) => at - now <= days * DAY_MS && holds(kind));
  return claim < 0 ? CLAIMS.length : claim;
}

/** A phone plays one notification's sound at a time, and of two that are due it may choose either. */
function clearOfAdhans(occurrences: Occurrence[]): Occurrence[] {
  const taken = new Set(occurrences.map(({ kind, at }) => kind === 'adhan' && at));
  return occurrences.map(alert =>
    alert.kind !== 'adhan' && taken.has(alert.at)
      ? { ...alert, at: alert.at + AFTER_ADHAN_MS }
      : alert,
  );
}

/** The place's day may be a day from the phone's, and an Isha can fall after its midnight. */
function gather(input: PlanInput, enough: number): Occurrence[] {
  const today = dayAt(input.now, input.phoneZone);
  const since = input.now - AFTER_ADHAN_MS;
  const found: Occurrence[] = [];
  for (let ahead = -2; ahead <= MOST_DAYS && wantsAlerts(input.wishes); ahead++) {
    if (ahead > CLAIMED_DAYS + 1 && found.length > 2 * enough) break;
    found.push(...occurrencesOn(addDays(today, ahead), input).filter(({ at }) => at > since));
  }
  return clearOfAdhans(found).filter(({ at }) => at > input.now);
}

/** Every alert that should be pending at `now`, in order. The last asks the user to open the app. */
export function planAlerts(input: PlanInput): Plan {
  const { now, testAt = 0, armed = [] } = input;
  const test: Occurrence[] =
    testAt > now ? [{ kind: 'test', id: 'test', at: testAt, sound: 'tone' }] : [];
  const slots = Math.min(input.limit, MOST_PENDING) - 1 - test.length;

  const sounded = armed.filter(({ at }) => at <= now && now - at <= SAME_ADHAN_WITHIN_MS);
  const hasSounded = ({ id, at }: Occurrence) =>
    sounded.some(past => past.id === id && at - past.at <= SAME_ADHAN_WITHIN_MS);
  const ranked = gather(input, slots)
    .filter(occurrence => !hasSounded(occurrence))
    .map(occurrence => ({ occurrence, claim: claimOf(occurrence, now) }))
    .sort((a, b) => a.claim - b.claim || byTime(a.occurrence, b.occurrence))
    .map(({ occurrence }) => occurrence);

  const kept = ranked.slice(0, slots).sort(byTime);
  const until = kept.at(-1)?.at;
  if (until === undefined) return { occurrences: test, reach: null, armed: sounded };

  const firstLeftOut = Math.min(...ranked.slice(slots).map(({ at }) => at));
  // It may follow Fajr or a late Isha, so it waits on the screen and wakes no one.
  const renew = {
    kind: 'renew',
    id: 'renew',
    at: until + RENEW_AFTER_MS,
    sound: 'silent',
  } as const;
  const adhans = kept.filter(({ kind }) => kind === 'adhan').map(({ id, at }) => ({ id, at }));
  return {
    occurrences: [...test, ...kept, renew].sort(byTime),
    reach: { until, ...(firstLeftOut < until && { firstLeftOut }) },
    armed: [...sounded, ...adhans],
  };
}
