import { westernDigits } from '../../utils/digits';
import type { SixTimes } from './prayers';

export const ASR_SCHOOLS = ['shafi', 'hanafi'] as const;

export type AsrSchool = (typeof ASR_SCHOOLS)[number];

/** Angles are degrees of the sun below the horizon. */
export type Method = {
  fajrAngle: number;
  /** An angle, or minutes after sunset. */
  isha: { angle: number } | { minutes: number; inRamadan?: number };
  /** Maghrib waits for this angle, and not only for sunset. */
  maghribAngle?: number;
  /** Minutes that the authority adds for safety. */
  margins?: Partial<SixTimes<number>>;
  /** To the nearest minute if absent. `safe` rounds prayers up and sunrise down. */
  rounding?: 'up' | 'safe';
  /** How far below the level horizon the authority puts sunrise and sunset, at a height in metres. */
  horizonDip?: (elevation: number) => number;
  /** Twilight is bounded by the Moonsighting Committee's seasonal curves. */
  isSeasonal?: boolean;
  /** The sun's declination at 00:00 UTC serves for the whole day, as in a printed almanac. */
  fixesDeclination?: boolean;
};

/** The depth of the sun's centre as its upper edge meets a sea-level horizon. */
export const LEVEL_HORIZON = 50 / 60;

const HIGHLANDS_FROM = 500;

const angles = (fajrAngle: number, angle: number) => ({ fajrAngle, isha: { angle } });

const dipOf = (degreesPerRootMetre: number) => (elevation: number) =>
  degreesPerRootMetre * Math.sqrt(Math.max(0, elevation));

/** A method is stored as its position here, so new ones go at the end. */
const METHODS = {
  worldLeague: { ...angles(18, 17), margins: { dhuhr: 1 } },
  egypt: { ...angles(19.5, 17.5), margins: { dhuhr: 1 } },
  karachi: { ...angles(18, 18), margins: { dhuhr: 1 } },
  ummAlQura: { fajrAngle: 18.5, isha: { minutes: 90, inRamadan: 120 }, rounding: 'safe' },
  isna: { ...angles(15, 15), margins: { dhuhr: 1 } },
  dubai: { ...angles(18.2, 18.2), margins: { sunrise: -3, dhuhr: 3, asr: 3, maghrib: 3 } },
  kuwait: angles(18, 17.5),
  qatar: { fajrAngle: 18, isha: { minutes: 90 } },
  singapore: { ...angles(20, 18), margins: { dhuhr: 1 }, rounding: 'up' },
  diyanet: {
    ...angles(18, 17),
    margins: { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 },
    fixesDeclination: true,
  },
  jakim: {
    ...angles(18, 18),
    margins: { fajr: 2, sunrise: -1, dhuhr: 3, asr: 2, maghrib: 2, isha: 2 },
  },
  kemenag: {
    ...angles(20, 18),
    margins: { fajr: 2, sunrise: -2, dhuhr: 3, asr: 2, maghrib: 2, isha: 2 },
    rounding: 'safe',
    // The sun sets at 1° below the horizon, and at 2° in the highlands.
    horizonDip: elevation => (elevation < HIGHLANDS_FROM ? 1 : 2) - LEVEL_HORIZON,
  },
  morocco: {
    ...angles(19, 17),
    margins: { fajr: -0.5, sunrise: -3, dhuhr: 5, asr: 1, maghrib: 4.25 },
    horizonDip: dipOf(0.019),
  },
  jordan: { ...angles(18, 18), margins: { sunrise: -2, maghrib: 2 }, horizonDip: dipOf(0.032) },
  moonsighting: { ...angles(18, 18), margins: { dhuhr: 5, maghrib: 3 }, isSeasonal: true },
  tehran: { ...angles(17.7, 14), maghribAngle: 4.5 },
  france: angles(12, 12),
  russia: angles(16, 15),
  algeria: angles(18, 17),
  tunisia: angles(18, 18),
  portugal: { fajrAngle: 18, isha: { minutes: 80 }, margins: { maghrib: 3 } },
  gulf: { fajrAngle: 19.5, isha: { minutes: 90 } },
  jafari: { ...angles(16, 14), maghribAngle: 4 },
} satisfies Record<string, Method>;

export type MethodName = keyof typeof METHODS | 'custom';

export const METHOD_NAMES = [...Object.keys(METHODS), 'custom'] as MethodName[];

export type CustomAngles = { fajr: number; isha: number };

export const CUSTOM_ANGLE_RANGE = { min: 9, max: 22 };

/** An angle as typed, such as 18,5 or ١٨٫٥°. Null unless it is a number in range. */
export function parseAngle(typed: string): number | null {
  const text = westernDigits(typed)
    .replace(/[,،]/, '.')
    .replace(/[°\p{Cf}]/gu, '')
    .trim();
  const angle = /^\d+\.?\d*$/.test(text) ? Number(text) : NaN;
  return angle >= CUSTOM_ANGLE_RANGE.min && angle <= CUSTOM_ANGLE_RANGE.max ? angle : null;
}

/** An interval has no angle, so Fajr's serves wherever a rule needs one. */
export const ishaAngleOf = ({ isha, fajrAngle }: Method) =>
  'angle' in isha ? isha.angle : fajrAngle;

export function methodOf(method: number, custom: CustomAngles): Method {
  const name = METHOD_NAMES[method];
  if (!name) throw new RangeError(`Unknown calculation method: ${method}`);
  return name === 'custom' ? angles(custom.fajr, custom.isha) : METHODS[name];
}
