import { verseIndex, type VerseRef } from '../../../features/quran';
import { tafsirLanguage } from '../../../features/reader/tafsir';
import { useLocale } from '../../../hooks/useLocale';
import { useTafsir, useTranslated } from '../../../hooks/useMeaning';
import { useSurface } from '../../../theme/useTheme';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Loaded } from '../../molecules/Loaded';

export function VerseTranslation({ verse }: { verse: VerseRef }) {
  return (
    <Loaded query={useTranslated()}>
      {verses => (
        <AppText language="en" testID="translation">
          {verses[verseIndex(verse)]}
        </AppText>
      )}
    </Loaded>
  );
}

export function VerseTafsir({ verse }: { verse: VerseRef }) {
  const { t } = useLocale();
  const { edition: chosen, query } = useTafsir();
  return (
    <Card tone={useSurface().inset} radius="row" padding="lg" gap="sm">
      <Loaded query={query}>
        {commentOn => {
          const { edition, text } = commentOn(verseIndex(verse));
          const names = {
            shown: t(`reader.tafsirs.${edition}`),
            chosen: t(`reader.tafsirs.${chosen}`),
          };
          return (
            <>
              <AppText variant="caption" ink="accent">
                {edition === chosen ? names.shown : t('reader.tafsirInstead', names)}
              </AppText>
              <AppText language={tafsirLanguage(edition)} testID="tafsir">
                {text}
              </AppText>
            </>
          );
        }}
      </Loaded>
    </Card>
  );
}
