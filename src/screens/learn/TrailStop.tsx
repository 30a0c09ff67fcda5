import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Disc } from '../../components/atoms/Disc';
import { Column, Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { HeroCard } from '../../components/molecules/HeroCard';
import {
  finishedIn,
  lessonNumber,
  lessonPath,
  nextLessonIn,
  type Course,
  type Finished,
  type Lesson,
} from '../../features/learn';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

type Props = { course: Course; lesson: Lesson; finished: Finished };

const TONES = {
  finished: { disc: 'emerald', card: 'card' },
  next: { disc: 'bright', card: 'emerald' },
  later: { disc: 'deep', card: 'panel' },
} as const;

/** A lesson on its course's trail: a disc on the line, and a card that opens the lesson. */
export function TrailStop({ course, lesson, finished }: Props) {
  const { t, language, format } = useLocale();
  const { faintLine, isCramped } = useTheme();
  const isNext = lesson === nextLessonIn(course, finished);
  const state = finished.includes(lesson.id) ? 'finished' : isNext ? 'next' : 'later';
  const Face = isNext ? HeroCard : Card;

  return (
    <Row align="stretch">
      {!isCramped && (
        <Column align="center" aria-hidden>
          <Disc tone={TONES[state].disc}>
            {state === 'finished' ? (
              <Icon icon={Check} size={20} />
            ) : (
              <AppText variant="cellFigure" ink="heading">
                {format.digits(lessonNumber(course, lesson))}
              </AppText>
            )}
          </Disc>
          {lesson !== course.lessons.at(-1) && (
            <Column grow style={{ width: 2, backgroundColor: faintLine }} />
          )}
        </Column>
      )}
      <Face
        tone={TONES[state].card}
        radius="row"
        padding="lg"
        gap="xs"
        style={{ flex: 1, marginBottom: SPACE.lg }}
        onPress={() => openPath(lessonPath(course, lesson))}
      >
        <AppText variant="subtitle" ink="heading">
          {lesson.title[language]}
        </AppText>
        <AppText variant="small" ink="muted">
          {lesson.summary[language]}
        </AppText>
        {state === 'finished' && (
          <AppText variant="caption" ink="accent">
            {t('learn.finished')}
          </AppText>
        )}
        {isNext && (
          <Row gap="sm" style={{ marginTop: SPACE.sm }}>
            <AppText variant="strong" ink="accent">
              {t(finishedIn(course, finished) > 0 ? 'learn.continue' : 'learn.start')}
            </AppText>
            <Icon icon={ArrowRight} ink="accent" size={20} mirrors />
          </Row>
        )}
      </Face>
    </Row>
  );
}
