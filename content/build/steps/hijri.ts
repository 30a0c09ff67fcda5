import { expectEqual } from '../expectations';
import type { ContentStep } from '../step';

const FIRST_YEAR = 1318;
const LAST_YEAR = 1599;
const DAY_MS = 86_400_000;
const FIRST_DAY = Date.UTC(1900, 3, 30) / DAY_MS;

/** Umm al-Qura month lengths from Node's calendar data: a digit a month, 0 for 29 and 1 for 30. */
export const step: ContentStep = {
  build(out) {
    const calendar = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', { timeZone: 'UTC' });
    const dateOf = (day: number) => {
      const parts = calendar.formatToParts(day * DAY_MS);
      return ['year', 'month', 'day']
        .map(type => parts.find(part => part.type === type)?.value)
        .join('-');
    };

    let day = FIRST_DAY;
    let lengths = '';
    for (let year = FIRST_YEAR; year <= LAST_YEAR; year++) {
      for (let month = 1; month <= 12; month++) {
        expectEqual('Start of a Hijri month', dateOf(day), `${year}-${month}-1`);
        const extra = dateOf(day + 29).endsWith('-30') ? 1 : 0;
        lengths += extra;
        day += 29 + extra;
      }
    }
    out.table('hijri', { firstYear: FIRST_YEAR, firstDay: FIRST_DAY, lengths });
    return `${lengths.length} months`;
  },
};
