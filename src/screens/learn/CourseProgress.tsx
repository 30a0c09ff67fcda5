import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Flex';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { finishedIn, type Course, type Finished } from '../../features/learn';
import { useLocale } from '../../hooks/useLocale';

export function CourseProgress({ course, finished }: { course: Course; finished: Finished }) {
  const { t, language } = useLocale();
  const done = finishedIn(course, finished);
  const total = course.lessons.length;
  const soFar = done > 0 ? t('learn.doneOf', { done, total }) : t('learn.length', { count: total });
  return (
    <Column gap="sm" style={{ marginTop: 'auto' }}>
      <ProgressBar fraction={done / total} label={course.title[language]} height={6} />
      <AppText variant="caption" ink="accent">
        {done === total ? t('learn.courseFinished') : soFar}
      </AppText>
    </Column>
  );
}
