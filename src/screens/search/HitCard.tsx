import { memo } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Flex';
import { QuranText } from '../../components/organisms/script/QuranText';
import { PAGES, verseAt, verseKey } from '../../features/quran';
import { versePath } from '../../features/reader/position';
import type { EnglishHits } from '../../features/search/englishSearch';
import { useLocale } from '../../hooks/useLocale';
import { useVersePath } from '../../hooks/useVersePath';
import type { VerseHits } from '../../services/content/quranSearch';
import { openPath } from '../../store/navigator';
import { ToneContext, useSurface } from '../../theme/useTheme';

function MarkedPassage({ text, spans, edition }: ReturnType<EnglishHits['passageOf']>) {
  const { t } = useLocale();
  const { background } = useSurface('gold');
  return (
    <>
      <AppText language="en">
        {spans.flatMap(([start, end], at) => [
          text.slice(spans[at - 1]?.[1] ?? 0, start),
          <ToneContext key={start} value="gold">
            <AppText
              language="en"
              variant="strong"
              testID="marked"
              style={{ backgroundColor: background }}
            >
              {text.slice(start, end)}
            </AppText>
          </ToneContext>,
        ])}
        {text.slice(spans.at(-1)?.[1] ?? 0)}
      </AppText>
      <AppText variant="caption" ink="muted">
        {t(`reader.translations.${edition}`)}
      </AppText>
    </>
  );
}

export const HitCard = memo(function HitCard({ hits, index }: { hits: VerseHits; index: number }) {
  const { t, format } = useLocale();
  const pathOf = useVersePath();
  const verse = verseAt(index);
  const isArabic = 'wordsIn' in hits;
  return (
    <Card
      radius="row"
      padding="lg"
      gap="sm"
      testID={`verse-${verseKey(verse)}`}
      style={{ flexGrow: 1 }}
      onPress={() => openPath(isArabic ? pathOf(verse) : versePath('verse', verse))}
    >
      <Row justify="space-between" gap="xs" wrap>
        <AppText variant="label" ink="heading">
          {format.verse(verse)}
        </AppText>
        <AppText variant="caption" ink="accent">
          {t('common.page', { page: PAGES.of(verse) })}
        </AppText>
      </Row>
      {isArabic ? (
        <QuranText verse={verse} size={22} marked={hits.wordsIn(index).map(word => word + 1)} />
      ) : (
        <MarkedPassage {...hits.passageOf(index)} />
      )}
    </Card>
  );
});
