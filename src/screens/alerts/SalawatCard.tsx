import { AppText } from '../../components/atoms/AppText';
import { HeroCard } from '../../components/molecules/HeroCard';
import { Loaded } from '../../components/molecules/Loaded';
import { RecitedText } from '../../components/organisms/dhikr/RecitedText';
import { SourceNote } from '../../components/organisms/dhikr/SourceNote';
import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { loadRemembrance } from '../../services/content/texts';

const WORDING = 'salawat-ibrahimiyyah';

/** The words to say, which is what a tapped reminder is opened for. */
export function SalawatCard() {
  const { language } = useLocale();
  const query = useContent(['remembrance', WORDING], content => loadRemembrance(content, WORDING));
  return (
    <Loaded query={query}>
      {text =>
        text && (
          <HeroCard>
            <RecitedText text={text} />
            {language === 'en' && (
              <AppText variant="small" ink="muted" align="center">
                {text.english}
              </AppText>
            )}
            <SourceNote sources={[text.source]} align="center" />
          </HeroCard>
        )
      }
    </Loaded>
  );
}
