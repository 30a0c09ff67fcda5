import * as v from 'valibot';
import type { AzkarSet, Dhikr } from '../texts';
import { dayAt, MINUTE_MS, type Instant, type Zone } from '../time';
import { idSchema, momentSchema, wholeNumber } from '../values';

/** Texts are named by id, so a session outlasts an update that reorders its set. */
export const sessionSchema = v.object({
  shownId: idSchema,
  counts: v.record(idSchema, wholeNumber(0, 10_000)),
  touchedAt: momentSchema,
});

type StoredSession = v.InferOutput<typeof sessionSchema>;

export type Session = Omit<StoredSession, 'touchedAt'>;

export const NEW_SESSION: Session = { shownId: 'start', counts: {} };

const SITTING_MS = 30 * MINUTE_MS;

export const timesSaid = (session: Session, dhikr: Dhikr): number =>
  Math.min(session.counts[dhikr.id] ?? 0, dhikr.count);

export const isSaid = (session: Session, dhikr: Dhikr): boolean =>
  timesSaid(session, dhikr) === dhikr.count;

export const textsSaid = (set: AzkarSet, session: Session): number =>
  set.items.filter(dhikr => isSaid(session, dhikr)).length;

export const isFinished = (set: AzkarSet, session: Session): boolean =>
  textsSaid(set, session) === set.items.length;

export const shownDhikr = (set: AzkarSet, session: Session): Dhikr =>
  set.items.find(({ id }) => id === session.shownId) ?? set.items[0]!;

/**
 * The session to show now. An unfinished one resumes on the same day. Within one sitting any session
 * stays, so midnight does not interrupt the bedtime azkar.
 */
export function sessionAt(
  set: AzkarSet,
  stored: StoredSession | undefined,
  now: Instant,
  zone: Zone,
): Session {
  if (!stored) return NEW_SESSION;
  const touched = Date.parse(stored.touchedAt);
  if (Math.abs(now - touched) < SITTING_MS) return stored;
  const resumes = dayAt(touched, zone) === dayAt(now, zone) && !isFinished(set, stored);
  return resumes ? stored : NEW_SESSION;
}

/** Counts the shown text once. When it is complete, shows the next one that is not. */
export function afterSaying(set: AzkarSet, session: Session): Session {
  const dhikr = shownDhikr(set, session);
  const times = Math.min(timesSaid(session, dhikr) + 1, dhikr.count);
  const counted = { shownId: dhikr.id, counts: { ...session.counts, [dhikr.id]: times } };
  const at = set.items.indexOf(dhikr);
  const next = [...set.items.slice(at), ...set.items].find(text => !isSaid(counted, text));
  return { ...counted, shownId: (next ?? dhikr).id };
}

/** Takes one count from the shown text or, if it has none, from the last counted one before it. */
export function afterUnsaying(set: AzkarSet, session: Session): Session | null {
  const upToShown = set.items.slice(0, set.items.indexOf(shownDhikr(set, session)) + 1);
  const dhikr = upToShown.reverse().find(text => timesSaid(session, text) > 0);
  if (!dhikr) return null;
  const counts = { ...session.counts, [dhikr.id]: timesSaid(session, dhikr) - 1 };
  return { shownId: dhikr.id, counts };
}
