import { BadLink } from '../../components/organisms/BadLink';
import { WaitingScreen } from '../../components/organisms/WaitingScreen';
import type { Course } from '../../features/learn';
import { useLocale } from '../../hooks/useLocale';
import { useParams } from '../../hooks/useParams';
import { useStudies, type Studies } from './useStudies';

type Props = { children: (course: Course, studies: Studies) => React.ReactNode };

/** Gives the course that the path names. Until then, or if there is none, it is the whole screen. */
export function LinkedCourse({ children }: Props) {
  const { t } = useLocale();
  const params = useParams();
  const studies = useStudies();

  if (!studies.data) {
    return <WaitingScreen title={t('worship.tools.learn.title')} reads={[studies]} />;
  }
  const course = studies.data.courses.find(({ id }) => id === params.course);
  return course ? children(course, studies.data) : <BadLink reason={t('learn.unknownCourse')} />;
}
