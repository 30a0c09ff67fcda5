import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Column } from '../../components/atoms/Flex';
import { ListRow } from '../../components/molecules/ListRow';
import { Pager } from '../../components/molecules/Pager';
import { ScreenFrame } from '../../components/organisms/ScreenFrame';
import { SCROLLER } from '../../components/organisms/scrolling';
import { lessonNumber, type Course, type Lesson, type Proof } from '../../features/learn';
import { useLocale } from '../../hooks/useLocale';
import { useSetParams } from '../../hooks/useParams';
import { useSheet } from '../../hooks/useSheet';
import { SPACE } from '../../theme/metrics';
import { ReadingPanes } from '../../components/organisms/ReadingPanes';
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
    <ScrollView {...SCROLLER} contentContainerStyle={{ gap: SPACE.lg }}>
      <Column gap="sm" role="radiogroup" aria-label={t('learn.lessons')}>
        {course.lessons.map(({ id, title, summary }, index) => (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === lesson.id}
            tone={id === lesson.id ? 'emerald' : 'panel'}
            title={title[language]}
            hint={summary[language]}
            value={studies.finished.includes(id) ? t('learn.finished') : undefined}
            trailing={null}
            onPress={turnTo(index + 1)}
          />
        ))}
      </Column>
      <CourseProgress course={course} finished={studies.finished} />
    </ScrollView>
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
