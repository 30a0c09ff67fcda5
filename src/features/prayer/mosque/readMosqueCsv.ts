import Papa from 'papaparse';
import { folded } from '../../../utils/text';
import { addDays, MINUTES_A_DAY, type Day } from '../../time';
import type { AsrSchool } from '../methods';
import { PRAYERS, sixTimes, TIME_NAMES } from '../prayers';
import { readClockCells, readingsOf } from './clockCells';
import { headingsAt, isHeader, timeColumns } from './columns';
import { isWholeDate, readDateCells } from './dateCells';
import { dateWords, isMonthWord } from './dateWords';
import { FileFault } from './fileFault';
import type { MosqueDay } from './mosqueTable';

export const LARGEST_CSV_BYTES = 1024 * 1024;

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED = 50;

const HIJRI = /hijr|hicri|islamic|ramad|هجري|رمضان/;
const DATE = /date|datum|tarih|tarikh|tanggal|تاريخ|ميلادي/;
const DAY = /day|jour|يوم/;
const MONTH = /^(month|mois|الشهر)/;
const YEAR = /^(year|annee|السنه)/;

/** A title line misleads a guess at the delimiter, so the right one is that which gives a header. */
function rowsOf(text: string): string[][] {
  if (text.includes('\0')) throw new FileFault('notText');
  const delimiter = DELIMITERS.find(delimiter =>
    Papa.parse<string[]>(text, { delimiter, preview: ROWS_SEARCHED }).data.some(isHeader),
  );
  if (!delimiter) throw new FileFault(text.includes('\ufffd') ? 'notText' : 'noHeader');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    transform: cell => cell.trim(),
  });
  if (errors[0]) throw new FileFault('openQuote', { row: (errors[0].row ?? 0) + 1 });
  return data;
}

/** Gives a row's date as text: from one column, or from day, month and year columns. */
function dateReader(headings: string[], samples: string[][]): (cells: string[]) => string {
  const civil = headings.flatMap((text, at) => (HIJRI.test(text) ? [] : [at]));
  const headed = (pattern: RegExp) => civil.filter(at => pattern.test(headings[at]!));
  const holding = (test: (cell: string) => boolean) => (at: number) =>
    samples.some(cells => test(cells[at] ?? ''));
  const monthOver = (at: number) => dateWords(headings[at]!).some(isMonthWord);

  const likely = [...civil.filter(monthOver), ...headed(DATE), ...headed(DAY)];
  const whole = [...likely, ...civil].find(holding(isWholeDate));
  if (whole !== undefined) return cells => cells[whole] ?? '';
  const day = likely.find(holding(cell => dateWords(cell).length > 0));
  if (day === undefined) throw new FileFault('noDates');
  const parts = [day, ...headed(MONTH), ...headed(YEAR)];
  return cells =>
    parts
      .map(at => cells[at] ?? '')
      .join(' ')
      .trim();
}

/** Tells a day's row, however faulty, from a title, a footnote or a repeated header. */
function isMeantAsDay(cells: string[], date: string): boolean {
  const words = dateWords(date);
  const isBareDate = words.length === folded(date).split(' ').length;
  if (isBareDate && words.some(word => word.length <= 2)) return true;
  const times = cells.filter(cell => readingsOf(cell).length > 0).length;
  return times >= PRAYERS.length - 1 || (cells.filter(Boolean).length > 1 && isWholeDate(date));
}

type Context = { fileName: string; today: Day; asrSchool: AsrSchool };

function entriesOf(rows: string[][], { fileName, asrSchool }: Context) {
  const headerAt = rows.findIndex(isHeader);
  const headings = headingsAt(rows, headerAt);
  const columns = timeColumns(headings, asrSchool);
  const missing = PRAYERS.find(prayer => columns[prayer] < 0);
  if (missing) throw new FileFault('noColumn', { name: missing });

  const samples = rows
    .slice(headerAt + 1, headerAt + ROWS_SEARCHED)
    .filter(cells => cells.filter(Boolean).length > 1);
  if (samples.length === 0) throw new FileFault('noRows');
  const dateIn = dateReader(headings, samples);

  let title = dateWords(fileName);
  return rows.flatMap((cells, at) => {
    const value = dateIn(cells);
    if (at > headerAt && isMeantAsDay(cells, value)) {
      return [{ row: at + 1, value, title, clocks: sixTimes(name => cells[columns[name]] ?? '') }];
    }
    const words = dateWords(cells.join(' ')).filter(word => word.length > 2);
    if (words.length > 0) title = [...new Set([...words, ...title])].slice(0, ROWS_SEARCHED);
    return [];
  });
}

/** A mosque's timetable, in order of date. Throws a `FileFault` that names the first bad row. */
export function readMosqueCsv(text: string, context: Context) {
  const entries = entriesOf(rowsOf(text.replace(/\r\n?/g, '\n')), context);
  if (entries.length === 0) throw new FileFault('noRows');
  const dates = readDateCells(entries, context.today);

  const byDay = new Map<Day, MosqueDay>();
  entries.forEach(({ row, value, clocks }, at) => {
    const day = dates.days[at]!;
    const minutes = readClockCells(clocks, row);
    const earlier = byDay.get(day)?.minutes;
    if (earlier && TIME_NAMES.some(name => !Object.is(earlier[name], minutes[name]))) {
      throw new FileFault('repeatedDate', { row, value });
    }
    byDay.set(day, { day, minutes });
  });
  entries.forEach(({ row, clocks }, at) => {
    const day = dates.days[at]!;
    const lateBy = byDay.get(day)!.minutes.isha - MINUTES_A_DAY;
    if (lateBy >= 0 && lateBy >= (byDay.get(addDays(day, 1))?.minutes.fajr ?? Infinity)) {
      throw new FileFault('outOfOrder', { row, name: 'isha', value: clocks.isha });
    }
  });
  const days = [...byDay.keys()].sort().map(day => byDay.get(day)!);
  return { days, isYearAssumed: dates.isYearAssumed };
}
