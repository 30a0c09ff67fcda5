import { BadLink } from '../../components/organisms/BadLink';
import { useLocale } from '../../hooks/useLocale';
import { useParams } from '../../hooks/useParams';
import { LessonReader } from './LessonReader';
import { LinkedCourse } from './LinkedCourse';

export function LessonScreen() {
  const { t } = useLocale();
  const params = useParams();
  return (
    <LinkedCourse>
      {(course, studies) => {
        const lesson = course.lessons.find((_, at) => String(at + 1) === params.lesson);
        return lesson ? (
          <LessonReader course={course} lesson={lesson} studies={studies} />
        ) : (
          <BadLink reason={t('learn.unknownLesson', { total: course.lessons.length })} />
        );
      }}
    </LinkedCourse>
  );
}
