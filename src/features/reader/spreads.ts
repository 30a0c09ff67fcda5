import { range } from '../../utils/numbers';
import { PAGES, QUARTERS } from '../quran';

/** The mushaf opened one or two pages at a time. Spreads count from 1, with odd pages on the right. */
export const spreadsOf = (across: 1 | 2) => ({
  count: PAGES.count / across,
  of: (page: number) => Math.ceil(page / across),
  pages: (spread: number) => range((spread - 1) * across + 1, spread * across),
});

const QUARTER_NAMES = ['hizb', 'quarter', 'half', 'threeQuarters'] as const;

/** The quarter of a hizb that starts on a page, as the print notes it in the margin. */
export function quarterOnPage(page: number) {
  const quarter = QUARTERS.of(PAGES.range(page).to);
  if (PAGES.of(QUARTERS.range(quarter).from) !== page) return null;
  return { hizb: Math.ceil(quarter / 4), part: QUARTER_NAMES[(quarter - 1) % 4]! };
}
