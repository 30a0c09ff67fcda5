import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Loaded } from '../../components/molecules/Loaded';
import { RecitedText } from '../../components/organisms/dhikr/RecitedText';
import { SourceNote } from '../../components/organisms/dhikr/SourceNote';
import { duaOfDay } from '../../features/dhikr/duaOfDay';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useDuas } from '../../hooks/useTexts';
import { openPath } from '../../store/navigator';

export function DuaOfTheDay() {
  const { t, language } = useLocale();
  const today = useToday();
  return (
    <Loaded query={useDuas()}>
      {({ duas }) => {
        const dua = duaOfDay(duas, today);
        return (
          <Card testID="dua-of-the-day" onPress={() => openPath('/duas?daily=1')}>
            <AppText variant="overline" ink="accent" align="center">
              {t('dhikr.duas.ofTheDay')}
            </AppText>
            <AppText variant="label" ink="heading" align="center">
              {dua.title[language]}
            </AppText>
            <RecitedText text={dua} />
            {language === 'en' && (
              <AppText ink="muted" align="center">
                {dua.english}
              </AppText>
            )}
            <AppText variant="small" ink="accent" align="center">
              {dua.timing[language]}
            </AppText>
            <SourceNote sources={[dua.source]} align="center" />
          </Card>
        );
      }}
    </Loaded>
  );
}
