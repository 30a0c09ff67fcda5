import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column, Row } from '../../components/atoms/Flex';
import { Screen } from '../../components/organisms/Screen';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/useTheme';
import { CourseProgress } from './CourseProgress';
import { LinkedCourse } from './LinkedCourse';
import { TrailStop } from './TrailStop';

export function CourseScreen() {
  const { t, language } = useLocale();
  const { isWide } = useTheme();
  const Layout = isWide ? Row : Column;
  return (
    <LinkedCourse>
      {(course, { finished }) => (
        <Screen title={course.title[language]}>
          <Layout gap="xl" align={isWide ? 'flex-start' : 'stretch'}>
            <Card tone="panel" style={isWide && { flex: 2 }}>
              <AppText variant="subtitle" ink="heading">
                {course.summary[language]}
              </AppText>
              <CourseProgress course={course} finished={finished} />
              {isWide && (
                <AppText variant="small" ink="muted">
                  {t('learn.scope')}
                </AppText>
              )}
            </Card>
            <Column style={isWide && { flex: 3 }}>
              {course.lessons.map(lesson => (
                <TrailStop key={lesson.id} course={course} lesson={lesson} finished={finished} />
              ))}
            </Column>
          </Layout>
        </Screen>
      )}
    </LinkedCourse>
  );
}
