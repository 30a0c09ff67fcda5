import type { Point } from './globe';

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
/** Words after the numbers make them a street address. */
const PAIR = String.raw`${DEGREES}[,~][+ ]*${DEGREES}(?![\w.%]|[+ ][\w%])`;

/** A link's pin comes before the centre of its view, which may lie far from the pin. */
const PATTERNS = [
  `!3d${DEGREES}!4d${DEGREES}(?!.*!3d)`,
  `[?&]m?lat=${DEGREES}&m?(?:lon|lng)=${DEGREES}`,
  `[?&](?:q|query|destination|daddr|coordinate|pt)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `(?:[?&](?:ll|center|cp)=|@|geo:(?!0,0\\?))${PAIR}`,
  `#map=[\\d.]+/${DEGREES}/${DEGREES}`,
].map(pattern => new RegExp(pattern, 'i'));

export const isLink = (text: string) => /https?:|geo:|\.[a-z]{2,}\//i.test(text);

/** The point in a link of Google, Apple, Bing, Yandex or OpenStreetMap, or in a `geo:` address. */
export function pointInLink(link: string): Point | null {
  const text = link.replace(/%(2[0-9a-f]|3a|7e)/gi, decodeURIComponent);
  const [, first, second] = PATTERNS.map(pattern => pattern.exec(text)).find(Boolean) ?? [];
  if (!first || !second) return null;
  const isLongitudeFirst = /\byandex\./i.test(text);
  return isLongitudeFirst ? { lat: +second, lng: +first } : { lat: +first, lng: +second };
}
