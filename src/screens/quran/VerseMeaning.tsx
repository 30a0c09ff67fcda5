import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Loaded } from '../../components/molecules/Loaded';
import { verseIndex, type VerseRef } from '../../features/quran';
import { tafsirLanguage, tafsirToShow } from '../../features/reader/tafsir';
import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { loadTranslation } from '../../services/content/quranText';
import { bundledTafsirs, loadTafsir } from '../../services/content/tafsir';
import { useSetting } from '../../store/settingsStore';
import { useSurface } from '../../theme/useTheme';

function useTranslated() {
  const edition = useSetting('translationEdition');
  return useContent(['translation', edition], content => loadTranslation(content, edition));
}

export function useTafsirEdition() {
  const bundled = bundledTafsirs(useServices().content);
  return {
    bundled,
    edition: tafsirToShow(bundled, useSetting('tafsirEdition'), useLocale().language),
  };
}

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
  const { edition: chosen } = useTafsirEdition();
  const query = useContent(['tafsir', chosen], content => loadTafsir(content, chosen));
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
