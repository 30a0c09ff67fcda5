import BookOpen from 'lucide-react-native/icons/book-open';
import { ScrollView } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { QuranText } from '../../components/organisms/script/QuranText';
import { SCROLLER } from '../../components/organisms/scrolling';
import { verseIndex, type VerseRef } from '../../features/quran';
import { versePath } from '../../features/reader/position';
import { useLocale } from '../../hooks/useLocale';
import { useTranslated } from '../../hooks/useMeaning';
import { openPath } from '../../store/navigator';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

/** A long verse scrolls within this height on a phone, so that what is under it stays in view. */
const TALLEST = 200;

export function VersePanel({ verse }: { verse: VerseRef }) {
  const { t, format, language } = useLocale();
  const { isWide, textScale } = useTheme();
  const isTranslated = language === 'en';
  const translation = useTranslated(isTranslated);

  return (
    <Card tone="panel" padding="lg" gap="xs">
      <Row>
        <AppText grow variant="label" ink="accent">
          {format.verse(verse)}
        </AppText>
        <IconButton
          icon={BookOpen}
          tone="soft"
          label={t('reflections.openVerse')}
          onPress={() => openPath(versePath('verse', verse, true))}
        />
      </Row>
      <ScrollView
        {...SCROLLER}
        nestedScrollEnabled
        persistentScrollbar
        style={!isWide && { maxHeight: TALLEST * textScale }}
        contentContainerStyle={{ gap: SPACE.sm }}
      >
        <QuranText verse={verse} size={22} />
        {isTranslated && (
          <AppText variant="small" ink="muted">
            {translation.data?.[verseIndex(verse)]}
          </AppText>
        )}
      </ScrollView>
    </Card>
  );
}
