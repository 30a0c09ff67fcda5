import { createTimetable, METHOD_NAMES, sixTimes } from '../../../src/features/prayer';
import { INITIAL_SETTINGS } from '../../../src/features/settings';
import { bundledZone, clockOfMinutes, minutesAt } from '../../../src/features/time';

const at = (lat, lng, timezone, elevation = 0) => ({ lat, lng, timezone, elevation });

export const PLACES = {
  amman: at(31.9539, 35.9106, 'Asia/Amman', 757),
  apia: at(-13.8333, -171.7667, 'Pacific/Apia'),
  bandung: at(-6.9175, 107.6191, 'Asia/Jakarta', 714),
  bradford: at(53.796, -1.7594, 'Europe/London'),
  cairo: at(30.0444, 31.2357, 'Africa/Cairo'),
  casablanca: at(33.5945, -7.62, 'Africa/Casablanca', 27),
  ifrane: at(33.5228, -5.1107, 'Africa/Casablanca', 1648),
  istanbul: at(41.0082, 28.9784, 'Europe/Istanbul'),
  jakarta: at(-6.2088, 106.8456, 'Asia/Jakarta', 16),
  kashgar: at(39.47, 75.99, 'Asia/Shanghai', 1290),
  kiritimati: at(1.87, -157.43, 'Pacific/Kiritimati'),
  kualaLumpur: at(3.139, 101.6869, 'Asia/Kuala_Lumpur'),
  laPaz: at(-16.5, -68.15, 'America/La_Paz', 3780),
  longyearbyen: at(78.22, 15.65, 'Arctic/Longyearbyen'),
  makkah: at(21.426666, 39.831666, 'Asia/Riyadh', 333),
  mcMurdo: at(-77.85, 166.67, 'Antarctica/McMurdo'),
  oslo: at(59.9139, 10.7522, 'Europe/Oslo'),
  paris: at(48.8534, 2.3488, 'Europe/Paris'),
  singapore: at(1.3521, 103.8198, 'Asia/Singapore'),
  taveuni: at(-16.8, -180, 'Pacific/Fiji'),
  tromso: at(69.6492, 18.9553, 'Europe/Oslo'),
  ushuaia: at(-54.81, -68.31, 'America/Argentina/Ushuaia'),
  utqiagvik: at(71.29, -156.79, 'America/Anchorage'),
  vorkuta: at(67.5, 64.06, 'Europe/Moscow'),
  zurich: at(47.3667, 8.55, 'Europe/Zurich'),
};

export const calculationAt = (place, method = 'worldLeague', changes = {}) => ({
  ...(PLACES[place] ?? place),
  method: METHOD_NAMES.indexOf(method),
  asrSchool: INITIAL_SETTINGS.asrSchool,
  nightRule: INITIAL_SETTINGS.nightRule,
  customAngles: INITIAL_SETTINGS.customAngles,
  ...changes,
});

export function timetableAt(
  place,
  method?,
  { offsets = {}, mosque = null, online = [], ...changes } = {},
) {
  const calculation = calculationAt(place, method, changes);
  const zone = bundledZone(calculation.timezone);
  const timetable = createTimetable({
    calculation,
    zone,
    offsets: { ...INITIAL_SETTINGS.prayerOffsets, ...offsets },
    mosque,
    online,
  });
  const clock = instant => clockOfMinutes(minutesAt(instant, zone));
  return { ...timetable, clock, clocksOn: day => sixTimes(name => clock(timetable.on(day)[name])) };
}
