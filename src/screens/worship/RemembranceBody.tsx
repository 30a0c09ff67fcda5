import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Flex';
import { RecitedText } from '../../components/organisms/RecitedText';
import { SourceNote } from '../../components/organisms/SourceNote';
import type { Remembrance } from '../../features/texts';
import { useLocale } from '../../hooks/useLocale';
import { useSurface } from '../../theme/useTheme';

type Props = { text: Remembrance };

/** The Arabic and, for a reader of English, how it sounds and what it means. */
export function RemembranceWords({ text }: Props) {
  const { language } = useLocale();
  return (
    <Column gap="sm">
      <RecitedText text={text} />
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

export function RemembranceNotes({ text }: Props) {
  const { t, language } = useLocale();
  return (
    <Card tone={useSurface().inset} radius="row" padding="lg">
      {(['timing', 'virtue', 'source'] as const).map(note => (
        <Column key={note}>
          <AppText variant="overline" ink="accent">
            {t(`dhikr.${note}`)}
          </AppText>
          {note === 'source' ? (
            <SourceNote sources={[text.source, ...text.evidence]} />
          ) : (
            <AppText variant="small">{text[note][language]}</AppText>
          )}
        </Column>
      ))}
    </Card>
  );
}
