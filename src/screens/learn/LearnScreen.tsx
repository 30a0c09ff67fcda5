import Check from 'lucide-react-native/icons/check';
import Droplets from 'lucide-react-native/icons/droplets';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Landmark from 'lucide-react-native/icons/landmark';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mosque from 'lucide-react-native/icons/mosque';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Icon } from '../../components/atoms/Icon';
import { Grid } from '../../components/molecules/Grid';
import { Loaded } from '../../components/molecules/Loaded';
import { Section } from '../../components/molecules/Section';
import { Tile } from '../../components/molecules/Tile';
import { Screen } from '../../components/organisms/Screen';
import { nextLessonIn, whereToContinue } from '../../features/learn';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { CourseProgress } from './CourseProgress';
import { NextLessonHero } from './NextLessonHero';
import { useStudies } from './useStudies';

const COURSE_ICONS = {
  'pillars-of-islam': Landmark,
  'pillars-of-faith': Sparkles,
  purification: Droplets,
  prayer: Mosque,
  fasting: MoonStar,
  character: HeartHandshake,
};

export function LearnScreen() {
  const { t, language } = useLocale();
  return (
    <Screen title={t('worship.tools.learn.title')} caption={t('worship.tools.learn.hint')}>
      <Loaded query={useStudies()}>
        {({ courses, finished }) => (
          <>
            <NextLessonHero
              next={whereToContinue(courses, finished)}
              isFirst={finished.length === 0}
            />
            <Section title={t('learn.courses')} note={t('learn.scope')}>
              <Grid phone={2} wide={3}>
                {courses.map(course => (
                  <Tile
                    key={course.id}
                    testID={`course-${course.id}`}
                    icon={COURSE_ICONS[course.id]}
                    title={course.title[language]}
                    hint={course.summary[language]}
                    badge={!nextLessonIn(course, finished) && <Icon icon={Check} ink="accent" />}
                    onPress={() => openPath(`/learn/${course.id}`)}
                  >
                    <CourseProgress course={course} finished={finished} />
                  </Tile>
                ))}
              </Grid>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
