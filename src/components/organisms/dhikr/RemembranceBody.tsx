import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Column } from '../../atoms/Flex';
import { RecitedText } from './RecitedText';
import { SourceNote } from './SourceNote';
import type { Quotation, Remembrance } from '../../../features/texts';
import { useLocale } from '../../../hooks/useLocale';
import { sourceLabel } from '../../../i18n/labels/sourceLabel';
import { useSurface } from '../../../theme/useTheme';

type Words = Quotation & Pick<Remembrance, 'transliteration' | 'english'>;

/** A phrase of up to this many words fits a line in the large face. */
const MOST_LARGE_WORDS = 4;

/** The Arabic and, for a reader of English, how it sounds and what it means. */
export function RemembranceWords({ text }: { text: Words }) {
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

export function RemembranceNotes({ text }: { text: Remembrance }) {
  const locale = useLocale();
  const { t, language } = locale;
  const cited = new Map(
    [text.source, ...text.evidence].map(source => [sourceLabel(locale, source), source]),
  );
  return (
    <Card tone={useSurface().inset} radius="row" padding="lg">
      {(['timing', 'virtue', 'source'] as const).map(note => (
        <Column key={note}>
          <AppText variant="overline" ink="accent">
            {t(`dhikr.${note}`)}
          </AppText>
          {note === 'source' ? (
            <SourceNote sources={[...cited.values()]} />
          ) : (
            <AppText variant="small">{text[note][language]}</AppText>
          )}
        </Column>
      ))}
    </Card>
  );
}
