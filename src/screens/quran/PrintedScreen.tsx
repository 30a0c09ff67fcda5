import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/atoms/AppText';
import { Row } from '../../components/atoms/Flex';
import { Unhurried } from '../../components/atoms/Unhurried';
import { BackButton } from '../../components/molecules/BackButton';
import { BadLink } from '../../components/organisms/BadLink';
import { PAGES, verseIndex, verseOfKey, type VerseRef } from '../../features/quran';
import { spreadsOf } from '../../features/reader/spreads';
import { useBox } from '../../hooks/useBox';
import { useLocale } from '../../hooks/useLocale';
import { useParams, useSetParams } from '../../hooks/useParams';
import { SPACE, WIDTH } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { parseWhole } from '../../utils/digits';
import { clamp } from '../../utils/numbers';
import { GoToPage } from './pages/GoToPage';
import { isTooLow, Leaf } from './pages/Leaf';
import { LeafPager } from './pages/LeafPager';
import { PageArrows } from './pages/PageArrows';
import { ReaderMenu } from './ReaderMenu';
import { ReadingRoom } from './ReadingRoom';
import { usePageKeys } from './pages/usePageKeys';
import { useReading } from './useReading';
import { useVerseSheet } from './useVerseSheet';

const indexOnPage = (verse: VerseRef | null, page: number) =>
  verse && PAGES.of(verse) === page ? verseIndex(verse) : undefined;

function OpenMushaf({ page, linked }: { page: number; linked: VerseRef | null }) {
  const { t } = useLocale();
  const { faintLine } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width, height, onLayout } = useBox();
  const { hold, held, sheet } = useVerseSheet();
  const setParams = useSetParams();

  const across = width >= WIDTH.wide && width > height && !isTooLow(width, height) ? 2 : 1;
  const spreads = spreadsOf(across);
  const spread = spreads.of(page);
  const isInView = (verse: VerseRef) => spreads.of(PAGES.of(verse)) === spread;
  const verse = linked && isInView(linked) ? linked : PAGES.range(page).from;

  const goTo = (wanted: number) => setParams({ page: String(wanted), verse: undefined });
  const turnTo = (wanted: number) => wanted !== spread && goTo(spreads.pages(wanted)[0]!);
  const turnBy = (step: number) => turnTo(clamp(spread + step, 1, spreads.count));
  const keys = usePageKeys(turnBy);
  const { switchMode } = useReading({
    mode: 'mushaf',
    verse,
    isInView,
    bringIntoView: recited => isInView(recited) || goTo(PAGES.of(recited)),
  });

  const leaf = (number: number) => (
    <Leaf
      page={number}
      width={width / across}
      height={height}
      linked={indexOnPage(linked, number)}
      marked={indexOnPage(held ?? linked, number)}
      onHold={hold}
    />
  );

  return (
    <View {...keys} style={[styles.screen, { paddingTop: top }]}>
      <Unhurried>
        <AppText role="heading" aria-live="polite" style={styles.unseen}>
          {t('common.page', { page })}
        </AppText>
        <Row gap="none" style={styles.bar}>
          <Row grow>
            <BackButton />
          </Row>
          <GoToPage page={page} onGo={goTo} />
          <Row grow gap="none" justify="flex-end" style={styles.menu}>
            <ReaderMenu mode="mushaf" verse={verse} onSwitchMode={switchMode} />
          </Row>
        </Row>
      </Unhurried>
      <View testID="reading-area" onLayout={onLayout} style={styles.pages}>
        {width > 0 && (
          // A swipe that is still gliding would run on to its old offset, which is now another page's.
          <LeafPager
            key={width}
            count={spreads.count}
            current={spread}
            onTurn={turnTo}
            {...{ width, height }}
          >
            {shown => {
              const [right, left] = spreads.pages(shown);
              return (
                <View style={styles.spread}>
                  {leaf(right!)}
                  {left && <View style={[styles.spine, { backgroundColor: faintLine }]} />}
                  {left && leaf(left)}
                </View>
              );
            }}
          </LeafPager>
        )}
        <PageArrows isFirst={spread === 1} isLast={spread === spreads.count} onStep={turnBy} />
      </View>
      {sheet}
    </View>
  );
}

/** The mushaf, page for page. `verse` marks a verse, and `aside` leaves Continue alone. */
export function PrintedScreen() {
  const { t } = useLocale();
  const params = useParams();
  const page = parseWhole(params.page ?? '') ?? 0;
  if (!PAGES.has(page))
    return <BadLink reason={t('reader.badPage', { first: 1, last: PAGES.count })} />;
  return (
    <ReadingRoom>
      <OpenMushaf page={page} linked={verseOfKey(params.verse)} />
    </ReadingRoom>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  bar: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.sm },
  menu: { minWidth: 88 },
  pages: { flex: 1, overflow: 'hidden' },
  spread: { flex: 1, flexDirection: 'row-reverse', justifyContent: 'center' },
  spine: { width: 1, marginVertical: SPACE.xxl, marginHorizontal: SPACE.sm },
});
