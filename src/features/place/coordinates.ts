import { westernDigits } from '../../utils/digits';
import { range } from '../../utils/numbers';
import type { Point } from './globe';
import { isLink, pointInLink } from './mapLinks';

type Problem = 'unreadable' | 'incomplete' | 'ambiguous' | 'latitude' | 'longitude' | 'link';

type Reading = { point: Point; problem?: undefined } | { point?: undefined; problem: Problem };

type Angle = { degrees: number; axis?: keyof Point };

const LONGEST_TEXT = 4000;
const MOST_TOKENS = 30;

/** Brings every way of writing to one. Y and X stand for the labels of the two axes. */
const SPELLINGS: [RegExp, string][] = [
  [/[\p{Cf}\p{M}]/gu, ''],
  [/[−–—]/g, '-'],
  [/[،٬]/g, ','],
  [/[؛/|]/g, ';'],
  [/[º˚]|DEG(REES)?|درجة/g, '°'],
  [/[′’‘´]/g, "'"],
  [/[″”“]|''/g, '"'],
  [/LAT(ITUDE)?\.?|((خط|دائرة) )?(ال)?عرض/g, 'Y'],
  [/(LONGITUDE|LONG?|LNG)\.?|(خط )?(ال)?طول/g, 'X'],
  [/NORTH|شمالا?/g, 'N'],
  [/SOUTH|جنوبا?/g, 'S'],
  [/EAST|شرقا?/g, 'E'],
  [/WEST|غربا?/g, 'W'],
  [/[()[\]:=]|[.,;]\s*$/g, ' '],
];

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const TOKEN = new RegExp(`${NUMBER}|\\S`, 'g');
/** One angle's tokens, each followed by a space. */
const ANGLE = new RegExp(
  `^(?:([XY]) )?(?:([NSEW]) )?(?:([+-]) )?(${NUMBER}) (?:° )?` +
    `(?:(${NUMBER}) (?:' )?(?:(${NUMBER}) (?:" )?)?)?(?:([NSEW]) )?$`,
);

function angleOf(tokens: string[]): Angle | null {
  const [, label, before, sign, whole, minutes, seconds, after] =
    ANGLE.exec(`${tokens.join(' ')} `) ?? [];
  if (!whole || (before && after)) return null;
  const parts = [whole, minutes, seconds].filter(part => part !== undefined).map(Number);
  if (!parts.slice(0, -1).every(Number.isInteger) || parts.slice(1).some(part => part >= 60)) {
    return null;
  }
  const side = before ?? after;
  const isBelowZero = side ? 'SW'.includes(side) : sign === '-';
  if (sign && isBelowZero !== (sign === '-')) return null;

  const size = parts.reduce((sum, part, at) => sum + part / 60 ** at, 0);
  const mark = side ?? label;
  const axis = mark ? ('NSY'.includes(mark) ? 'lat' : 'lng') : undefined;
  return { degrees: isBelowZero ? 0 - size : size, axis };
}

/** The point that results if the second angle starts at `cut`. */
function pointOf(tokens: string[], cut: number): Point[] {
  const first = angleOf(tokens.slice(0, cut));
  const second = angleOf(tokens.slice(',;'.includes(tokens[cut]!) ? cut + 1 : cut));
  if (!first || !second || (first.axis && first.axis === second.axis)) return [];
  const [lat, lng] =
    first.axis === 'lng' || second.axis === 'lat' ? [second, first] : [first, second];
  return [{ lat: lat.degrees, lng: lng.degrees }];
}

function readWritten(written: string): Reading {
  let text = SPELLINGS.reduce((so, [from, to]) => so.replace(from, to), written.toUpperCase());
  if (!text.includes('.')) {
    text = text.replace(/\b(\d+),(\d+),(\d+),(\d+)/, '$1.$2;$3.$4');
    if (/\d,\d+,\d/.test(text)) return { problem: 'ambiguous' };
    text = text.replace(/(\d),(?=\d)/g, '$1.');
  }
  const tokens = text.match(TOKEN) ?? [];
  if (tokens.length > MOST_TOKENS) return { problem: 'unreadable' };
  if (angleOf(tokens)?.axis) return { problem: 'incomplete' };
  const [point, other] = range(1, tokens.length - 1).flatMap(cut => pointOf(tokens, cut));
  const hasUnmarkedMinutes =
    !/[°'NSEW]/.test(text) && tokens.filter(token => +token >= 0).length > 2;
  if (other || (point && hasUnmarkedMinutes)) return { problem: 'ambiguous' };
  return point ? { point } : { problem: angleOf(tokens) ? 'incomplete' : 'unreadable' };
}

function readLink(link: string): Reading {
  const point = pointInLink(link);
  return point ? { point } : { problem: 'link' };
}

/** Reads coordinates as people type or paste them. What can be read in two ways is refused. */
export function readCoordinates(typed: string): Reading {
  if (typed.length > LONGEST_TEXT) return { problem: 'unreadable' };
  const reading = (isLink(typed) ? readLink : readWritten)(westernDigits(typed));
  if (!reading.point) return reading;
  if (Math.abs(reading.point.lat) > 90) return { problem: 'latitude' };
  return Math.abs(reading.point.lng) > 180 ? { problem: 'longitude' } : reading;
}
