import type { HadithCitation, QuranCitation, WordsToSay } from '../texts';
import type { Bilingual } from '../values';

/** In the order that a newcomer would take them. */
export const COURSE_IDS = [
  'pillars-of-islam',
  'pillars-of-faith',
  'purification',
  'prayer',
  'fasting',
  'character',
] as const;

export type CourseId = (typeof COURSE_IDS)[number];

/** A `step` is numbered within its lesson. A `difference` says where the schools of law part. */
export const CLAIM_KINDS = ['point', 'step', 'difference'] as const;

/** The part of a hadith that a lesson relies on. */
export type HadithExcerpt = {
  source: HadithCitation;
  /** Absent when the words are all the Prophet's own. */
  narrator?: Bilingual;
  /** What the rest of the hadith tells, where the excerpt is unclear without it. */
  setting?: Bilingual;
  arabic: string;
  english: string;
};

export type Proof = HadithExcerpt | { source: QuranCitation };

export type Claim = {
  kind: (typeof CLAIM_KINDS)[number];
  text: Bilingual;
  recite: WordsToSay[];
  sources: Proof[];
};

type Described = { title: Bilingual; summary: Bilingual };

export type Lesson = Described & { id: string; claims: Claim[] };

export type Course = Described & { id: CourseId; lessons: Lesson[] };

export const lessonNumber = (course: Course, lesson: Lesson) => course.lessons.indexOf(lesson) + 1;

export const lessonPath = (course: Course, lesson: Lesson) =>
  `/learn/${course.id}/${lessonNumber(course, lesson)}` as const;
