import type { WordsToSay } from '../../../features/texts';
import { useLocale } from '../../../hooks/useLocale';
import { AppText } from '../../atoms/AppText';
import { Column } from '../../atoms/Flex';
import { RecitedText } from './RecitedText';

/** A phrase of up to this many words fits a line in the large face. */
const MOST_LARGE_WORDS = 4;

/** The Arabic and, for a reader of English, how it sounds and what it means. */
export function RemembranceWords({ text }: { text: WordsToSay }) {
  const { language } = useLocale();
  const isShort = text.arabic.split(' ').length <= MOST_LARGE_WORDS;
  return (
    <Column gap="sm">
      <RecitedText text={text} variant={isShort ? 'scriptureTitle' : 'scripture'} />
      {language === 'en' && (
        <>
          <AppText variant="small" ink="accent" align="center">
            {text.transliteration}
          </AppText>
          <AppText align="center">{text.english}</AppText>
        </>
      )}
    </Column>
  );
}
