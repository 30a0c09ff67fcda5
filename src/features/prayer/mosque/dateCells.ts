import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { addDays, daysBetween, isCovered, monthStart, type Day } from '../../time';
import { dateWords, isMonthWord } from './dateWords';
import { FileFault } from './fileFault';

dayjs.extend(customParseFormat);

/** `title` holds the date words above the row, which supply a month or year that it leaves out. */
type DateCell = { row: number; value: string; title: string[] };

type Order = 'D M' | 'M D';

const SPREADSHEET_EPOCH = '1899-12-30';

const shapeOf = (word: string) => (isMonthWord(word) ? 'w' : word.length > 2 ? word.length : 'n');

/** By shape: `n` is a short number, `w` a month's name, and a digit a longer number's length. */
const formatsIn = (order: Order): Record<string, string> => ({
  '8': 'YYYYMMDD',
  '4nn': 'YYYY M D',
  '4wn': 'YYYY MMM D',
  nw4: 'D MMM YYYY',
  nwn: 'D MMM YY',
  wn4: 'MMM D YYYY',
  wnn: 'MMM D YY',
  nn4: `${order} YYYY`,
  nnn: `${order} YY`,
});

function dayOf(words: string[], order: Order): Day | null {
  const shape = words.map(shapeOf).join('');
  const format = formatsIn(order)[shape];
  const day = format
    ? dayjs(words.join(' '), format, true).format('YYYY-MM-DD')
    : shape === '5' && addDays(SPREADSHEET_EPOCH, Number(words[0]));
  return day && isCovered(day) ? day : null;
}

export function isWholeDate(cell: string): boolean {
  const words = dateWords(cell);
  return !!(dayOf(words, 'D M') ?? dayOf(words, 'M D'));
}

const yearIn = (title: string[]) => title.find(word => /^20\d\d$/.test(word));

type Dated = DateCell & { words: string[] };

/** Whether a line between two rows begins no month, so that the day after `previous` follows it. */
function isNote(title: string[], previous: Day, words: string[]): boolean {
  const next = Number(addDays(previous, 1).slice(8));
  const namesNewMonth = title.find(isMonthWord) !== dayjs(previous).format('MMM');
  return words.join() === String(next) && (next > 1 || !namesNewMonth);
}

function daysIn(cells: Dated[], order: Order, assumedYear: number): (Day | null)[] {
  let previous: Day | null = null;
  return cells.map(({ words, title }, at) => {
    if (words.length > 2 || words.some(word => word.length > 4)) return dayOf(words, order);
    // Short dates run on into the next month or year: under one title, and past a note.
    const runsOn = title === cells[at - 1]?.title || (previous && isNote(title, previous, words));
    const before = runsOn ? previous : null;
    if (before && words.length === 1) {
      const month = monthStart(before, words[0] === '1' && before.slice(8) >= '28' ? 1 : 0);
      return (previous = dayOf([...dateWords(month).slice(0, 2), ...words], order));
    }
    const month = words.length === 1 ? title.filter(isMonthWord).slice(0, 1) : [];
    const inYear = (year: number) => dayOf([...words, ...month, String(year)], order);
    const year = Number((!before && yearIn(title)) || previous?.slice(0, 4) || assumedYear);
    const day = inYear(year);
    const hasWrapped = previous?.startsWith(`${year}-12`) && day?.startsWith(`${year}-01`);
    return (previous = hasWrapped ? inYear(year + 1) : day);
  });
}

const validCount = (days: (Day | null)[]) => days.filter(Boolean).length;

const runLength = (days: (Day | null)[]) =>
  days.filter((day, at) => day && days[at - 1] && Math.abs(daysBetween(days[at - 1]!, day)) === 1)
    .length;

/** 01/02 is read the way that makes the rows follow each other. In a tie, `rivals` differ. */
function likelierDays(cells: Dated[], year: number) {
  const dayFirst = daysIn(cells, 'D M', year);
  const hasOrder = cells.some(({ words }) => /^nn/.test(words.map(shapeOf).join('')));
  const monthFirst = hasOrder ? daysIn(cells, 'M D', year) : dayFirst;
  const lead =
    runLength(dayFirst) - runLength(monthFirst) || validCount(dayFirst) - validCount(monthFirst);
  const days = lead < 0 ? monthFirst : dayFirst;
  return { days, rivals: lead === 0 ? monthFirst : days };
}

/** A column of day numbers often names a new month in place of its first day. */
const withFirstDay = (words: string[]) =>
  words.length === 1 && isMonthWord(words[0]!) ? ['1', ...words] : words;

/** Each row's day. A file that names no year is given the one in which it next ends. */
export function readDateCells(given: DateCell[], today: Day) {
  const cells = given.map(cell => ({ ...cell, words: withFirstDay(dateWords(cell.value)) }));
  const isYearAssumed = !yearIn(cells[0]!.title) && !isWholeDate(cells[0]!.value);
  const thisYear = Number(today.slice(0, 4));
  const reachesToday = (year: number) =>
    likelierDays(cells, year).days.some(day => day && day >= today);
  const year = isYearAssumed ? [thisYear - 1, thisYear].find(reachesToday) : thisYear;
  const { days, rivals } = likelierDays(cells, year ?? thisYear + 1);

  const checked = cells.map(({ row, value, words, title }, at) => {
    const day = days[at];
    const lacksMonth = /^\d\d?$/.test(words.join(' ')) && !title.some(isMonthWord);
    if (!day) throw new FileFault(lacksMonth ? 'noMonth' : 'badDate', { row, value });
    if (day !== rivals[at]) throw new FileFault('ambiguousDate', { row, value });
    return day;
  });
  return { days: checked, isYearAssumed };
}
