import Papa from 'papaparse';
import { folded } from '../../../utils/text';
import { addDays, MINUTES_A_DAY, type Day } from '../../time';
import type { AsrSchool } from '../methods';
import { PRAYERS, sixTimes, TIME_NAMES } from '../prayers';
import { readClockCells, readingsOf } from './clockCells';
import { headingsAt, isHeader, suhoorColumn, timeColumns } from './columns';
import { isWholeDate, readDateCells } from './dateCells';
import { dateReader } from './dateColumn';
import { dateWords } from './dateWords';
import { FileFault } from './fileFault';
import type { MosqueDay } from './mosqueTable';

export const LARGEST_CSV_BYTES = 1024 * 1024;

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED = 50;

const DITTO = /^("|''|[“”„〃])$/;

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

const holdsTimes = (cells: string[]) =>
  cells.filter(cell => readingsOf(cell).length > 0 || DITTO.test(cell)).length >=
  PRAYERS.length - 1;

/** Tells a day's row, however faulty, from a title, a footnote or a repeated header. */
function isMeantAsDay(cells: string[], date: string): boolean {
  const words = dateWords(date);
  const isBareDate = words.length === folded(date).split(' ').length;
  if (isBareDate && words.some(word => word.length <= 2)) return true;
  return holdsTimes(cells) || (cells.filter(Boolean).length > 1 && isWholeDate(date));
}

/** Puts a line's months and years before those of the lines above it. */
function retitled(title: string[], line: string): string[] {
  const words = dateWords(line).filter(word => word.length > 2);
  return words.length > 0 ? [...new Set([...words, ...title])].slice(0, ROWS_SEARCHED) : title;
}

/** The nearest line counts most, but a whole date least: it is often that of the printing. */
const firstTitle = (fileName: string, lines: string[]) =>
  [...lines.filter(isWholeDate), ...lines.filter(line => !isWholeDate(line))].reduce(
    retitled,
    dateWords(fileName),
  );

type Context = { fileName: string; today: Day; asrSchool: AsrSchool };

function entriesOf(rows: string[][], { fileName, asrSchool }: Context) {
  const headerAt = rows.findIndex(isHeader);
  const headings = headingsAt(rows, headerAt);
  const columns = timeColumns(headings, asrSchool);
  const missing = PRAYERS.find(prayer => columns[prayer] < 0);
  if (missing) throw new FileFault('noColumn', { name: missing });

  const body = rows.slice(headerAt + 1);
  const filled = body.slice(0, ROWS_SEARCHED).filter(cells => cells.filter(Boolean).length > 1);
  if (filled.length === 0) throw new FileFault('noRows');
  const samples = filled.some(holdsTimes) ? filled.filter(holdsTimes) : filled;
  const above = rows.slice(0, headerAt + 1).map(cells => cells.join(' '));
  let title = firstTitle(fileName, above);
  const dateIn = dateReader({ headings, samples, captions: [fileName, ...above] });

  const suhoorAt = suhoorColumn(headings);
  let clocks = sixTimes(() => '');
  return body.flatMap((cells, at) => {
    const value = dateIn(cells);
    if (!isMeantAsDay(cells, value)) {
      title = retitled(title, cells.join(' '));
      return [];
    }
    clocks = sixTimes(name => {
      const cell = cells[columns[name]] ?? '';
      return DITTO.test(cell) ? clocks[name] : cell;
    });
    return [{ row: headerAt + at + 2, value, title, clocks, suhoor: cells[suhoorAt] ?? '' }];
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
  const endsSuhoorEarlier = entries.some(({ suhoor }, at) =>
    readingsOf(suhoor).some(minutes => minutes < byDay.get(dates.days[at]!)!.minutes.fajr),
  );
  return { days, isYearAssumed: dates.isYearAssumed, endsSuhoorEarlier };
}
