import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { QuranText } from '../../components/organisms/script/QuranText';
import { verseIndex, wordsOf, type VerseRef } from '../../features/quran';
import { versePath } from '../../features/reader/position';
import { openingLength } from '../../features/reflections/opening';
import { useLocale } from '../../hooks/useLocale';
import { useTranslated } from '../../hooks/useMeaning';
import { useQuranText } from '../../hooks/useTexts';
import { openPath } from '../../store/navigator';
import { useTheme } from '../../theme/useTheme';

/** On a phone a long verse is folded to its opening words, so that what is under it stays in view. */
const WORDS = { opening: 16, mostUnfolded: 26 };

export function VersePanel({ verse }: { verse: VerseRef }) {
  const { t, format, language } = useLocale();
  const { isWide, textScale } = useTheme();
  const isTranslated = language === 'en';
  const translation = useTranslated(isTranslated);
  const text = useQuranText().data?.[verseIndex(verse)];
  const [isOpened, setOpened] = useState(false);
  const words = wordsOf(text ?? '');
  const opening = { from: 1, to: openingLength(words, WORDS.opening / textScale ** 2) };
  const isLong = !isWide && words.length > Math.max(opening.to, WORDS.mostUnfolded / textScale);
  const isFolded = isLong && !isOpened;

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
          onPress={() => openPath(versePath('verse', verse, '1'))}
        />
      </Row>
      {!!text && (
        <QuranText
          verse={verse}
          size={22}
          {...(isFolded && { words: opening, medallion: false })}
        />
      )}
      {!!text && isTranslated && (
        <AppText variant="small" ink="muted" numberOfLines={isFolded ? 2 : undefined}>
          {translation.data?.[verseIndex(verse)]}
        </AppText>
      )}
      {isLong && (
        <Button
          compact
          kind="plain"
          icon={isFolded ? ChevronDown : ChevronUp}
          aria-expanded={!isFolded}
          title={t(isFolded ? 'reflections.wholeVerse' : 'reflections.foldVerse')}
          onPress={() => setOpened(isFolded)}
        />
      )}
    </Card>
  );
}
