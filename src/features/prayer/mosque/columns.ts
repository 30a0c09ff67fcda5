import { folded } from '../../../utils/text';
import type { AsrSchool } from '../methods';
import { PRAYERS, sixTimes, type SixTimes } from '../prayers';

const anyWord = (words: string) => new RegExp(`(^| )(ال|al|el)?(${words})\\d?( |$)`);

const NAMES: SixTimes<RegExp> = {
  fajr: anyWord('fa(d?j|g)[aei]?r|s[ou]b[aou]?h|shubuh|فجر|صبح'),
  sunrise: anyWord('sun ?rise|(sh|ch|sy)[ou]+r[ou]+[qk]|terbit|gunes|شروق|شمس'),
  dhuhr: anyWord('(dh|dz|d|z|th)[ou]+h[aou]?r|ogle|ظهر'),
  asr: anyWord('ass?h?[ae]?r|ikindi|عصر'),
  maghrib: anyWord('magh?r[ie]+b|aksam|مغرب'),
  isha: anyWord('[ie](sh|ch|sy)aa?[hk]?|yatsi|عشاء?'),
};

const SUHOOR = anyWord('imsak|s[ae]hri|s[au]h[ou]+r|امساك|سحور');

/** Headings that serve only where the usual one is missing. */
const SECOND_NAMES: Partial<SixTimes<RegExp>> = {
  fajr: SUHOOR,
  maghrib: anyWord('iftaa?ri?|sunset|افطار|غروب'),
};

const CONGREGATION = /jam+a+h?[aht]|jama( |$)|[ie][qk]aa?ma|congregation|اقام|جماع/;
const TARAWIH = /tara[vw]|تراويح/;
const LATER_ASR = /hanafi|2|حنفي|ثاني/;

const headingOf = (cell = '') => folded(cell.replace(/([a-z])([A-Z])/g, '$1 $2'));

/** A header names most of the prayers, each in a cell of its own. */
export function isHeader(cells: string[]): boolean {
  const headings = cells
    .filter(cell => /\p{L}{3}/u.test(cell.replace(/\p{M}/gu, '')))
    .map(headingOf);
  return headings.filter(text => PRAYERS.some(prayer => NAMES[prayer].test(text))).length >= 3;
}

/** A merged cell is saved in its first column alone, so an empty cell continues the one before. */
function spread(cells: string[], width: number): string[] {
  let last = '';
  return Array.from({ length: width }, (_, at) => (last = headingOf(cells[at]) || last));
}

/** Each column's heading, joined to a "Begins, Jama'ah" line that stands above or below it. */
export function headingsAt(rows: string[][], at: number): string[] {
  const header = rows[at]!;
  const qualifiers = [rows[at + 1], rows[at - 1]].find(
    cells =>
      cells &&
      cells.filter(Boolean).length > 1 &&
      !cells.some(cell => /\d[:.]\d\d/.test(cell)) &&
      cells.some(cell => CONGREGATION.test(headingOf(cell))),
  );
  if (!qualifiers) return header.map(headingOf);
  const width = Math.max(header.length, qualifiers.length);
  const kinds = qualifiers === rows[at + 1] ? qualifiers.map(headingOf) : spread(qualifiers, width);
  return spread(header, width).map((name, column) => `${name} ${kinds[column] ?? ''}`.trim());
}

/** The column in which suhoor ends, or -1. */
export const suhoorColumn = (headings: string[]) => headings.findIndex(text => SUHOOR.test(text));

/** The column in which each time begins, or -1. Of two Asr columns, it takes the school's. */
export function timeColumns(headings: string[], asrSchool: AsrSchool): SixTimes<number> {
  const named = (pattern?: RegExp) =>
    headings.flatMap((text, at) => (pattern?.test(text) && !CONGREGATION.test(text) ? [at] : []));
  return sixTimes(name => {
    const found = [...named(NAMES[name]), ...named(SECOND_NAMES[name])];
    const isOfSchool = (at: number) => LATER_ASR.test(headings[at]!) === (asrSchool === 'hanafi');
    // Maghrib is prayed as it begins, so many mosques list it under jama'ah alone.
    const atOnce = name === 'maghrib' ? headings.findIndex(text => NAMES.maghrib.test(text)) : -1;
    const isBest = name === 'asr' ? isOfSchool : (at: number) => !TARAWIH.test(headings[at]!);
    return found.find(isBest) ?? found[0] ?? atOnce;
  });
}
