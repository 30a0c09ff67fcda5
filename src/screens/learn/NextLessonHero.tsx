import { AppText } from '../../components/atoms/AppText';
import { Column, Row } from '../../components/atoms/Flex';
import { HeroCard } from '../../components/molecules/HeroCard';
import { OnwardButton } from '../../components/molecules/OnwardButton';
import { lessonNumber, lessonPath, type Course, type Lesson } from '../../features/learn';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';

type Props = {
  /** Null once every lesson is finished. */
  next: { course: Course; lesson: Lesson } | null;
  isFirst: boolean;
};

export function NextLessonHero({ next, isFirst }: Props) {
  const { t, language } = useLocale();
  return (
    <HeroCard gap="lg" testID="next-lesson">
      <Column gap="xs">
        {next && (
          <AppText variant="overline" ink="accent">
            {t(isFirst ? 'learn.startHere' : 'learn.upNext')}
          </AppText>
        )}
        <AppText variant="title" role="heading" aria-level={2}>
          {next ? next.lesson.title[language] : t('learn.allFinished.title')}
        </AppText>
        <AppText ink="muted">
          {next
            ? t('learn.lessonInCourse', {
                course: next.course.title[language],
                at: lessonNumber(next.course, next.lesson),
                total: next.course.lessons.length,
              })
            : t('learn.allFinished.message')}
        </AppText>
      </Column>
      {next && (
        <Row>
          <OnwardButton
            title={t(isFirst ? 'learn.start' : 'learn.continue')}
            onPress={() => openPath(lessonPath(next.course, next.lesson))}
          />
        </Row>
      )}
    </HeroCard>
  );
}
