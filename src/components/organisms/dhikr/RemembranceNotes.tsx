import type { Remembrance } from '../../../features/texts';
import { useLocale } from '../../../hooks/useLocale';
import { sourceLabel } from '../../../i18n/labels/sourceLabel';
import { useSurface } from '../../../theme/useTheme';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Column } from '../../atoms/Flex';
import { SourceNote } from './SourceNote';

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
