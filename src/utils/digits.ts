const ARABIC_ZERO = 0x660;

/** Arabic-Indic and Persian digits, and the Arabic decimal sign, as their Western forms. */
export const westernDigits = (text: string): string =>
  text.replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16)).replace(/٫/g, '.');

export const arabicDigits = (text: string): string =>
  text
    .replace(/(\d)\.(?=\d)/g, '$1٫')
    .replace(/\d/g, digit => String.fromCharCode(ARABIC_ZERO + Number(digit)));

/** A whole number typed in either kind of digit, with or without thousands signs; else null. */
export function parseWhole(typed: string): number | null {
  const text = westernDigits(typed)
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace('−', '-')
    .trim();
  const isWhole = /^[+-]?(\d{1,9}|\d{1,3}([,٬،\s]\d{3}){1,2})$/.test(text);
  return isWhole ? Number(text.replace(/[^\d-]/g, '')) + 0 : null;
}
