import { folded } from '../../../utils/text';
import { isWholeDate } from './dateCells';
import { dateWords, isMonthWord } from './dateWords';
import { FileFault } from './fileFault';

const HIJRI = /hijr|hicri|islamic|rama?[dz]|هجري|رمضان/;
const RAMADAN = /rama?(dh?|z)a|رمضان/;
const DATE = /date|datum|tarih|tarikh|tanggal|gregorian|تاريخ|ميلادي/;
const DAY = /day|jour|يوم/;
const MONTH = /^(month|mois|الشهر)/;
const YEAR = /^(year|annee|السنه)/;

type Sheet = {
  headings: string[];
  /** The first rows that hold times. */
  samples: string[][];
  /** The file's name and the lines down to the headings. */
  captions: string[];
};

const monthsIn = (text: string) => new Set(dateWords(text).filter(isMonthWord)).size;

/** Gives a row's date as text: from one column, or from day, month and year columns. */
export function dateReader({ headings, samples, captions }: Sheet) {
  const cellsAt = (at: number) => samples.map(cells => cells[at] ?? '');
  const isHijri = (at: number) =>
    HIJRI.test(headings[at]!) || cellsAt(at).every(cell => RAMADAN.test(folded(cell)));
  const civil = headings.flatMap((_, at) => (isHijri(at) ? [] : [at]));
  const headed = (pattern: RegExp) => civil.filter(at => pattern.test(headings[at]!));
  const monthOver = (at: number) => monthsIn(headings[at]!) > 0;
  const reading =
    (...parts: number[]) =>
    (cells: string[]) =>
      parts
        .map(at => cells[at] ?? '')
        .join(' ')
        .trim();

  const likely = [...civil.filter(monthOver), ...headed(DATE), ...headed(DAY)];
  const whole = [...likely, ...civil].find(at => cellsAt(at).some(isWholeDate));
  if (whole !== undefined) return reading(whole);

  // A Ramadan sheet numbers its fasts from 1, often under "Date" or "Day".
  const countsFasts = (at: number) =>
    captions.some(line => RAMADAN.test(folded(line))) &&
    !monthOver(at) &&
    cellsAt(at).every((cell, index) => dateWords(cell).join() === String(index + 1));
  const numbered = likely.filter(at => cellsAt(at).some(cell => dateWords(cell).length > 0));
  // So does a sheet for one Gregorian month, whose other bare numbers are then Hijri.
  const isOneMonth = Math.max(...captions.map(monthsIn)) === 1 || headed(MONTH).length > 0;
  const day = isOneMonth
    ? (numbered.find(at => cellsAt(at).some(monthsIn)) ?? numbered[0])
    : numbered.find(at => !countsFasts(at));
  if (day === undefined) throw new FileFault('noDates');
  return reading(day, ...headed(MONTH), ...headed(YEAR));
}
