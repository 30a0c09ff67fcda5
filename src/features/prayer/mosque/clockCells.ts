import { folded } from '../../../utils/text';
import { sixTimes, type SixTimes } from '../prayers';
import { FileFault } from './fileFault';

const CLOCK = /^(\d{1,2}) ?h? ?([0-5]\d)(?: [0-5]\d)? ?(?:([ap])(?: ?m)?|(ص|م)(?:باحا|ساء)?)?$/;
const HALF_DAY = 720;
const LONGEST_DUSK = 300;

/** The hours after midnight between which each time can fall, anywhere that people live. */
const HOURS: SixTimes<[number, number]> = {
  fajr: [0, 11],
  sunrise: [1, 13],
  dhuhr: [10, 16],
  asr: [11, 22],
  maghrib: [12, 25],
  isha: [13, 27],
};

/** The minutes after midnight that a cell could mean, earliest first. None if it is no time. */
export function readingsOf(cell: string): number[] {
  const [, hours, minutes, latin, arabic] = CLOCK.exec(folded(cell)) ?? [];
  const hour = Number(hours);
  if (!(hour <= 24) || /^[-−]/.test(cell)) return [];
  const half = latin ?? arabic;
  const morning = (hour % 12) * 60 + Number(minutes);
  const isAfternoon = (hour > 12 && hour < 24) || half === 'p' || half === 'م';
  if (isAfternoon) return [morning + HALF_DAY];
  const halves = half || hour % 24 === 0 ? [0, 2] : [0, 1, 2];
  return halves.map(count => morning + count * HALF_DAY);
}

/** A row's times. The order of the prayers settles those that say neither am nor pm. */
export function readClockCells(cells: SixTimes<string>, row: number): SixTimes<number> {
  let previous = -1;
  return sixTimes(name => {
    const value = cells[name];
    if (!value && name === 'sunrise') return NaN;
    const where = { row, name, value };
    const readings = readingsOf(value);
    if (readings.length === 0) throw new FileFault(value ? 'badTime' : 'noTime', where);
    const [from, to] = HOURS[name];
    const latest = Math.min(to * 60, name === 'isha' ? previous + LONGEST_DUSK : Infinity);
    const minutes = readings.find(at => at > previous && at >= from * 60 && at < latest);
    if (minutes === undefined) throw new FileFault('outOfOrder', where);
    return (previous = minutes);
  });
}
