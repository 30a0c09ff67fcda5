import {
  METHOD_NAMES,
  methodOf,
  sixTimes,
  type Method,
  type MethodName,
} from '../../features/prayer';
import type { Calculation } from '../../features/prayer/calculation';
import { horizonDelay } from '../../features/prayer/sun';
import { nightRuleAt } from '../../features/prayer/twilight';

const BY_ANGLES = 99;

/** The service's number for each method. */
const METHOD_IDS: Record<MethodName, number> = {
  worldLeague: 3,
  egypt: 5,
  karachi: 1,
  ummAlQura: 4,
  isna: 2,
  dubai: 16,
  kuwait: 9,
  qatar: 10,
  singapore: 11,
  diyanet: 13,
  // Its own JAKIM has Fajr at 20°, and its Morocco ignores a margin for Maghrib.
  jakim: BY_ANGLES,
  morocco: BY_ANGLES,
  kemenag: 20,
  jordan: 23,
  moonsighting: 15,
  tehran: 7,
  france: 12,
  russia: 14,
  algeria: 19,
  tunisia: 18,
  portugal: 22,
  gulf: 8,
  jafari: 0,
  custom: BY_ANGLES,
};

/** The margins that the service adds unasked. */
const BUILT_IN: Partial<Record<MethodName, Method['margins']>> = {
  dubai: { dhuhr: 3, maghrib: 3 },
  diyanet: { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 },
  jordan: { maghrib: 5 },
  portugal: { maghrib: 3 },
};

const RULE_IDS = { middle: 1, seventh: 2, angle: 3 };

/** All that a service is told: coordinates to about a kilometre, the zone and the calculation. */
export function calendarQuery(calculation: Calculation): Record<string, string | number> {
  const { lat, lng, timezone, asrSchool, nightRule } = calculation;
  const name = METHOD_NAMES[calculation.method]!;
  const method = methodOf(calculation.method, calculation.customAngles);
  const lacking = sixTimes(
    time => Math.trunc(method.margins?.[time] ?? 0) - (BUILT_IN[name]?.[time] ?? 0),
  );
  const delay = horizonDelay(calculation, method);
  const { fajr, sunrise, dhuhr, asr, maghrib, isha } = lacking;

  return {
    latitude: lat.toFixed(2),
    longitude: lng.toFixed(2),
    // Without a zone, the service passes the coordinates on to another to find one.
    timezonestring: timezone,
    method: METHOD_IDS[name],
    ...(METHOD_IDS[name] === BY_ANGLES &&
      'angle' in method.isha && { methodSettings: `${method.fajrAngle},0,${method.isha.angle}` }),
    school: asrSchool === 'hanafi' ? 1 : 0,
    // It always applies a rule, and the middle of the night is the one that leaves true dawn alone.
    latitudeAdjustmentMethod: RULE_IDS[nightRuleAt(lat, method, nightRule) ?? 'middle'],
    // The zeros are for imsak, sunset and midnight.
    tune: [0, fajr, sunrise - delay, dhuhr, asr, maghrib + delay, 0, isha, 0].join(),
    iso8601: 'true',
  };
}
