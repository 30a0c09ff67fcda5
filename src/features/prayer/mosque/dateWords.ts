import { westernDigits } from '../../../utils/digits';
import { folded } from '../../../utils/text';

const MONTHS = Object.entries({
  Jan: 'jan(uary)?|يناير|كانون الثاني|جانفي',
  Feb: 'feb(ruary)?|فبراير|شباط|فيفري',
  Mar: 'mar(ch)?|مارس|اذار',
  Apr: 'apr(il)?|ابريل|نيسان|افريل',
  May: 'may(?! (be|not|change|vary|differ) )|مايو?|ايار',
  Jun: 'june?|يوني[وه]|حزيران|جوان',
  Jul: 'july?|يولي(وز?|ه)|تموز|جويليه',
  Aug: 'aug(ust)?|اغسطس|اب|غشت|اوت',
  Sep: 'sep(t|tember)?|سبتمبر|ايلول|شتنبر',
  Oct: 'oct(ober)?|اكتوبر|تشرين الاول',
  Nov: 'nov(ember)?|نوفمبر|تشرين الثاني|نونبر',
  Dec: 'dec(ember)?|ديسمبر|كانون الاول|دجنبر',
}).map(([month, names]) => ({ month, pattern: new RegExp(` (${names})(?= )`, 'g') }));

export const isMonthWord = (word: string) => /^[A-Z]/.test(word);

/** The numbers and months in a text: "Mon 01st June 2026 00:00" gives 1, Jun and 2026. */
export function dateWords(text: string): string[] {
  const withoutClock = westernDigits(text).replace(/[T ]\d\d?:\d\d.*$/, '');
  let spaced = ` ${folded(withoutClock).replace(/\d+/g, number => ` ${Number(number)} `)} `;
  for (const { month, pattern } of MONTHS) spaced = spaced.replace(pattern, ` ${month}`);
  return spaced.match(/\d+|[A-Z][a-z]{2}/g) ?? [];
}
