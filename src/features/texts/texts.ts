import type { Bilingual } from '../values';
import type { Citation, HadithCitation } from './citations';

export const AZKAR_SET_IDS = [
  'morning',
  'evening',
  'after-prayer',
  'sleep',
  'waking',
  'travel',
] as const;

export type AzkarSetId = (typeof AZKAR_SET_IDS)[number];

/** Arabic words and where they are from. */
export type Quotation = {
  /** From the Quran, this is the mushaf's own text, with a number after each verse's last word. */
  arabic: string;
  source: Citation;
  /** Present when the words are a whole surah. */
  basmala?: string;
};

/** Anything that is recited: a dhikr or a du'a. */
export type Remembrance = Quotation & {
  id: string;
  title: Bilingual;
  transliteration: string;
  english: string;
  timing: Bilingual;
  virtue: Bilingual;
  /** What the count, the timing and the virtue rest on, where `source` does not state them. */
  evidence: Citation[];
};

export type WordsToSay = Quotation & Pick<Remembrance, 'transliteration' | 'english'>;

export type Dhikr = Remembrance & { count: number };

/** No text appears twice in one set. */
export type AzkarSet = { id: AzkarSetId; title: Bilingual; timing: Bilingual; items: Dhikr[] };

export type DuaTopic = { id: string; title: Bilingual };

export type Dua = Remembrance & { topic: DuaTopic['id'] };

/** The du'as are in the order of their topics. */
export type DuaCollection = { topics: DuaTopic[]; duas: Dua[] };

export type DivineName = {
  number: number;
  arabic: string;
  transliteration: string;
  meaning: Bilingual;
};

/** `note` says that this is the traditional list, from `source`, and what `evidence` promises. */
export type DivineNames = {
  note: Bilingual;
  source: HadithCitation;
  evidence: Citation[];
  names: DivineName[];
};

export type GuidedProgram = {
  id: string;
  title: Bilingual;
  virtue: Bilingual;
  evidence: Citation[];
  steps: Dhikr[];
};

export const WIRD_ITEM_TYPES = ['adhkar', 'surah', 'tasbih', 'dua'] as const;

export type WirdTemplate = {
  id: string;
  title: Bilingual;
  description: Bilingual;
  /** `refId` is the id of an azkar set, a guided program or a du'a, or a surah's number. */
  items: { type: (typeof WIRD_ITEM_TYPES)[number]; refId: string }[];
};
