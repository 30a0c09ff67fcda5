import type { Bilingual, Language } from '../values';
import { DEFAULT_RECITER } from './settings';

export const RECITATION_STYLES = ['murattal', 'mujawwad', 'muallim'] as const;
export const STATION_KINDS = ['national', 'selection', 'reciter', 'tafsir', 'translation'] as const;
export const TALK_KINDS = ['lecture', 'ibtihal'] as const;

/** One recording of the whole Quran. In an address, `{SSS}` is the surah and `{AAA}` the verse. */
export type Reciter = {
  id: string;
  name: Bilingual;
  style: (typeof RECITATION_STYLES)[number];
  verseUrl?: string;
  /** The whole-surah files that the timings fit. Without it, they fit the verse files. */
  surahUrl?: string;
  /** The name of the pinned download that times the words. */
  timings?: string;
  basmalaInVerseOne?: boolean;
  /** Keys of the verses whose own file is missing, cut short or another verse's. */
  faultyVerses?: string[];
};

export type Station = {
  id: string;
  kind: (typeof STATION_KINDS)[number];
  name: Bilingual;
  /** Tried in order. */
  urls: string[];
};

export type Talk = {
  id: string;
  kind: (typeof TALK_KINDS)[number];
  language: Language;
  title: Bilingual;
  speaker: Bilingual;
  series?: Bilingual;
  seconds?: number;
  url: string;
};

/** A backup may name a reciter whom this build lacks. */
export const reciterOrDefault = (reciters: Reciter[], id: string): Reciter =>
  reciters.find(reciter => reciter.id === id) ??
  reciters.find(reciter => reciter.id === DEFAULT_RECITER)!;

const threeDigits = (number: number) => String(number).padStart(3, '0');

export const addressOf = (pattern: string, surah: number, ayah = 1): string =>
  pattern.replace('{SSS}', threeDigits(surah)).replace('{AAA}', threeDigits(ayah));

/** By kind, and then by name. */
export function stationsInOrder(stations: Station[], language: Language): Station[] {
  const keyOf = ({ kind, name }: Station) => STATION_KINDS.indexOf(kind) + name[language];
  return [...stations].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}

export const ownLanguageFirst = (talks: Talk[], own: Language): Talk[] => [
  ...talks.filter(({ language }) => language === own),
  ...talks.filter(({ language }) => language !== own),
];

/** The pinned items in the order that they were pinned, and then the others. */
export function pinnedFirst<T extends { id: string }>(items: readonly T[], pinned: string[]): T[] {
  return [
    ...pinned.flatMap(id => items.filter(item => item.id === id)),
    ...items.filter(item => !pinned.includes(item.id)),
  ];
}
