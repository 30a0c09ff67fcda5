import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AfterFirstFrame } from '../../../components/atoms/AfterFirstFrame';
import { AppText } from '../../../components/atoms/AppText';
import { Row } from '../../../components/atoms/Flex';
import { PageScroller, ScrollToWords } from '../../../components/organisms/script/PageScroller';
import { RecitedMark } from '../../../components/organisms/script/RecitedMark';
import { ScriptMarks } from '../../../components/organisms/script/ScriptMarks';
import { MushafPage } from '../../../components/organisms/script/MushafPage';
import { PAGE_PROPORTION } from '../../../features/mushaf';
import { JUZ, PAGES, type VerseRef } from '../../../features/quran';
import { quarterOnPage } from '../../../features/reader/spreads';
import { useLocale } from '../../../hooks/useLocale';
import { playFromVerse } from '../../../store/audio/recitationStore';
import { SPACE, TARGET, WIDTH } from '../../../theme/metrics';
import { range } from '../../../utils/numbers';
import { VerseBadges } from './VerseBadges';

type Props = {
  page: number;
  width: number;
  height: number;
  /** The `verseIndex` of a verse to mark. */
  marked?: number;
  /** That of a verse to open at, where the page scrolls. */
  linked?: number;
  onHold: (verse: VerseRef) => void;
};

const HEAD = 28;
const FOOT = TARGET;

/** A phone on its side is too low for a legible page, so there the page scrolls. */
export const isTooLow = (width: number, height: number) => height < 440 && width > height;

/** A page with what the print has around it: surah and juz above, its number below. */
export const Leaf = memo(function Leaf({ page, marked, linked, onHold, ...box }: Props) {
  const { t, format } = useLocale();
  const { from, to } = PAGES.range(page);
  const quarter = quarterOnPage(page);
  const scrolls = isTooLow(box.width, box.height);
  const room = box.height - HEAD - FOOT;
  const width = scrolls
    ? Math.min(box.width - 2 * TARGET, WIDTH.reading)
    : Math.min(box.width, room / PAGE_PROPORTION);
  const division = format.facts(
    t('common.juz', { juz: JUZ.of(to) }),
    quarter && t(`reader.page.${quarter.part}`, quarter),
  );

  const leaf = (
    <View style={{ width }}>
      <Row justify="space-between" style={styles.head}>
        <AppText variant="cell" ink="heading" numberOfLines={1} role="heading">
          {format.facts(...range(from.surah, to.surah).map(format.surah))}
        </AppText>
        <AppText variant="cell" ink="accent" numberOfLines={1} style={styles.whole}>
          {division}
        </AppText>
      </Row>
      <MushafPage
        page={page}
        width={width}
        height={scrolls ? width * PAGE_PROPORTION : room}
        onWordPress={playFromVerse}
        onWordLongPress={onHold}
        underlay={lines => (
          <>
            <ScriptMarks lines={lines} covers={token => token.verse === marked} />
            {scrolls && <ScrollToWords lines={lines} covers={token => token.verse === linked} />}
            <RecitedMark lines={lines} />
            <AfterFirstFrame>
              <VerseBadges page={page} lines={lines} />
            </AfterFirstFrame>
          </>
        )}
      />
      <Row justify="center" style={styles.foot}>
        <AppText variant="cell" ink="accent">
          {format.digits(page)}
        </AppText>
      </Row>
    </View>
  );
  return scrolls ? (
    <PageScroller above={HEAD} contentContainerStyle={styles.centred}>
      {leaf}
    </PageScroller>
  ) : (
    leaf
  );
});

const styles = StyleSheet.create({
  head: { height: HEAD, paddingHorizontal: SPACE.md, userSelect: 'none' },
  foot: { height: FOOT, userSelect: 'none' },
  whole: { flexShrink: 0 },
  centred: { alignItems: 'center' },
});
