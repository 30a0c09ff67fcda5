import type { VerseRef } from '../quran/surahs';

/** Everything in these two is accepted, so their citations carry no grade. */
export const TWO_SAHIHS = ['bukhari', 'muslim'] as const;

export const SIX_BOOKS = [...TWO_SAHIHS, 'abudawud', 'tirmidhi', 'nasai', 'ibnmajah'] as const;

export const BOOKS = [...SIX_BOOKS, 'ahmad', 'hakim', 'nasai-yawm'] as const;

/** Al-Albani's grades. `daif` serves only to say that the list of the Names is weakly reported. */
export const GRADES = [
  'sahih',
  'hasan-sahih',
  'hasan',
  'sahih-isnad',
  'hasan-isnad',
  'daif',
] as const;

export type HadithCitation = {
  book: (typeof BOOKS)[number];
  /** With a `volume`, this is a page. */
  number: number;
  volume?: number;
  grade?: (typeof GRADES)[number];
};

/** A verse or a run of verses. `fromWord` counts in the first and `toWord` in the last, from 1. */
export type QuranCitation = VerseRef & { toAyah?: number; fromWord?: number; toWord?: number };

export type Citation = HadithCitation | QuranCitation;

export const citesQuran = (citation: Citation): citation is QuranCitation => 'surah' in citation;
