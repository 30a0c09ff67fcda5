import * as v from 'valibot';
import type { AppPath } from '../links';
import { PRAYERS } from '../prayer/prayers';
import { MINUTE_MS } from '../time';

export const ALERT_SOUNDS = ['adhan', 'tone', 'silent'] as const;

export type AlertSound = (typeof ALERT_SOUNDS)[number];

/** The screen that a tap on each kind of alert opens. */
export const ALERT_PATHS = {
  adhan: '/prayer',
  before: '/prayer',
  fasting: '/calendar',
  dua: '/duas?daily=1',
  morning: '/azkar/morning',
  evening: '/azkar/evening',
  salawat: '/salawat',
  renew: '/',
  test: '/settings/alerts',
} as const satisfies Record<string, AppPath>;

type AlertKind = keyof typeof ALERT_PATHS;

/** The system stores an alert and hands it back, perhaps to a later version of the app. */
export const alertSchema = v.object({
  /** Names the occasion, such as `adhan:2027-01-07:asr`, whatever its time and words are. */
  id: v.string(),
  kind: v.picklist(Object.keys(ALERT_PATHS) as AlertKind[]),
  at: v.number(),
  title: v.string(),
  body: v.string(),
  sound: v.picklist(ALERT_SOUNDS),
  /** If the app is open, it plays this prayer's whole adhan in place of the sound. */
  inFull: v.optional(v.picklist(PRAYERS)),
});

export type Alert = v.InferOutput<typeof alertSchema>;

export const MOST_PENDING = 64;

/** An alert that comes later than this, after a restart or a sleep, would mislead. */
export const STALE_AFTER_MS = 10 * MINUTE_MS;
