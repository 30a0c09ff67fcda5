import { useState } from 'react';
import { Column } from '../../components/atoms/Flex';
import { Pager } from '../../components/molecules/Pager';
import { ReadingPanes } from '../../components/organisms/ReadingPanes';
import { ScreenFrame } from '../../components/organisms/ScreenFrame';
import { TextIndex } from '../../components/organisms/TextIndex';
import { lessonNumber, type Course, type Lesson, type Proof } from '../../features/learn';
import { useLocale } from '../../hooks/useLocale';
import { useSetParams } from '../../hooks/useParams';
import { useSheet } from '../../hooks/useSheet';
import { ClaimCard } from './ClaimCard';
import { CourseProgress } from './CourseProgress';
import { LessonEnd } from './LessonEnd';
import { SourceSheet } from './SourceSheet';
import type { Studies } from './useStudies';

type Props = { course: Course; lesson: Lesson; studies: Studies };

export function LessonReader({ course, lesson, studies }: Props) {
  const { t, language } = useLocale();
  const setParams = useSetParams();
  const sheet = useSheet();
  const [proof, setProof] = useState<Proof>();
  const at = lessonNumber(course, lesson);
  const total = course.lessons.length;
  const steps = lesson.claims.filter(claim => claim.kind === 'step');
  const turnTo = (number: number) => () => setParams({ lesson: String(number) });

  function showSource(chosen: Proof) {
    setProof(chosen);
    sheet.show();
  }

  const outline = (
    <TextIndex
      label={t('learn.lessons')}
      texts={course.lessons}
      current={at - 1}
      rowOf={({ id, title, summary }, index) => ({
        title: title[language],
        hint: summary[language],
        value: studies.finished.includes(id) ? t('learn.finished') : undefined,
        onPress: turnTo(index + 1),
      })}
      footer={<CourseProgress course={course} finished={studies.finished} />}
    />
  );
  const pager = (
    <Pager
      title={t('learn.lessonOf', { at, total })}
      previous={{ label: t('learn.previousLesson'), onPress: turnTo(at - 1), disabled: at === 1 }}
      next={{ label: t('learn.nextLesson'), onPress: turnTo(at + 1), disabled: at === total }}
    />
  );

  return (
    <ScreenFrame title={lesson.title[language]} caption={course.title[language]}>
      <ReadingPanes textId={lesson.id} index={outline} controls={pager}>
        <Column gap="lg">
          {lesson.claims.map(claim => (
            <ClaimCard
              key={claim.text.en}
              claim={claim}
              step={steps.indexOf(claim) + 1}
              onSource={showSource}
            />
          ))}
          <LessonEnd course={course} lesson={lesson} studies={studies} />
        </Column>
      </ReadingPanes>
      {proof && <SourceSheet sheet={sheet} proof={proof} />}
    </ScreenFrame>
  );
}
