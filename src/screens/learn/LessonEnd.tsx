import Check from 'lucide-react-native/icons/check';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Flex';
import { Notice } from '../../components/molecules/Notice';
import { OnwardButton } from '../../components/molecules/OnwardButton';
import {
  lessonNumber,
  lessonPath,
  nextLessonIn,
  whereToContinue,
  type Course,
  type Lesson,
} from '../../features/learn';
import { useLocale } from '../../hooks/useLocale';
import { useWrite } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { finishLesson, reopenLesson } from '../../services/records/lessonRecords';
import { replacePath } from '../../store/navigator';
import { showToast } from '../../store/toastStore';
import type { Studies } from './useStudies';

type Props = { course: Course; lesson: Lesson; studies: Studies };

/** The button that finishes a lesson and then, in its place, the way on. */
export function LessonEnd({ course, lesson, studies: { courses, finished } }: Props) {
  const { t, language } = useLocale();
  const { clock } = useServices();
  const write = useWrite();

  async function finish() {
    if (!(await write(records => finishLesson(records, lesson.id, clock.now())))) return;
    const hasMore = nextLessonIn(course, [lesson.id, ...finished]);
    showToast(t(hasMore ? 'learn.lessonFinished' : 'learn.courseFinished'));
  }
  if (!finished.includes(lesson.id))
    return <Button icon={Check} title={t('learn.finish')} onPress={finish} />;

  const following = course.lessons[lessonNumber(course, lesson)];
  const next = following ? { course, lesson: following } : whereToContinue(courses, finished);
  return (
    <Column gap="sm">
      {next ? (
        <OnwardButton
          title={t('learn.continueTo', { lesson: next.lesson.title[language] })}
          onPress={() => replacePath(lessonPath(next.course, next.lesson))}
        />
      ) : (
        <Notice
          icon={Check}
          title={t('learn.allFinished.title')}
          message={t('learn.allFinished.message')}
        />
      )}
      <Button
        compact
        kind="plain"
        title={t('learn.reopen')}
        onPress={() => write(records => reopenLesson(records, lesson.id))}
      />
    </Column>
  );
}
