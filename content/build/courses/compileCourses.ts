import type { Claim, Course, Proof } from '../../../src/features/learn';
import type { WordsToSay } from '../../../src/features/texts';
import { expectDistinct, idsOf, refuse } from '../expectations';
import { textsIn, type Authored } from '../texts/authored';
import { resolver } from '../texts/compileTexts';
import { quranQuotation } from '../texts/quranQuotation';
import type { AuthoredClaim, AuthoredCourses } from './authoredCourses';

/** The courses with each source written in. Throws on a claim that has none, or an unknown one. */
export function compileCourses(
  { courses, hadith, recited }: AuthoredCourses,
  texts: Authored,
  quran: string[],
): Course[] {
  const { textOf, remembrance } = resolver(textsIn(texts), texts.notes, quran);
  const lessons = courses.flatMap(course => course.lessons);
  for (const list of [lessons, hadith, [...recited, ...textsIn(texts)]])
    expectDistinct('An id', idsOf(list));

  const used = lessons
    .flatMap(lesson => lesson.claims)
    .flatMap(({ sources, recite }) => [...sources, ...recite]);
  const unused = idsOf([...hadith, ...recited]).find(id => !used.includes(id));
  if (unused) refuse(`No lesson uses ${unused}`);

  function proof(cited: AuthoredClaim['sources'][number]): Proof {
    if (typeof cited === 'string')
      return hadith.find(({ id }) => id === cited) ?? refuse(`No hadith has the id ${cited}`);
    quranQuotation(quran, cited);
    return { source: cited };
  }

  function wordsToSay(id: string): WordsToSay {
    const text = recited.find(own => own.id === id) ?? remembrance(textOf(id));
    const words: WordsToSay =
      'arabic' in text ? text : { ...text, ...quranQuotation(quran, text.source) };
    const { arabic, basmala, source, transliteration, english } = words;
    return { arabic, basmala, source, transliteration, english };
  }

  function sourced(claim: AuthoredClaim): Claim {
    if (claim.sources.length === 0) refuse(`A claim has no source: ${claim.text.en}`);
    return { ...claim, recite: claim.recite.map(wordsToSay), sources: claim.sources.map(proof) };
  }

  return courses.map(course => ({
    ...course,
    lessons: course.lessons.map(lesson => ({ ...lesson, claims: lesson.claims.map(sourced) })),
  }));
}
