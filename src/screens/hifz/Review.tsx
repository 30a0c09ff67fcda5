import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column, Row } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { Pager } from '../../components/molecules/Pager';
import { ScreenFrame, usePageColumn } from '../../components/organisms/ScreenFrame';
import { PageScroller } from '../../components/organisms/script/PageScroller';
import { SCROLLER } from '../../components/organisms/scrolling';
import { byPage, shownAfterVerse, wordPlaces } from '../../features/hifz/pages';
import { versesOf, type Portion } from '../../features/hifz/portion';
import { PAGES, wordsOf } from '../../features/quran';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { versesLabel } from '../../i18n/labels/rangeLabel';
import { hideToast } from '../../store/toastStore';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { HiddenPage } from './HiddenPage';
import { ListenButton } from './ListenButton';
import { Ratings } from './Ratings';

const AROUND_PAGE = { header: 112, withFooter: 330 };
const GROWING = { flexGrow: 1 };

/** The page has margins of its own, so it may reach into the gutters. */
const PANE = {
  ...SCROLLER,
  style: { flex: 1 },
  contentContainerStyle: { gap: SPACE.sm, padding: SPACE.sm, paddingBottom: SPACE.xxl },
};

export function Review({ portion, text }: { portion: Portion; text: string[] }) {
  const locale = useLocale();
  const { t } = locale;
  const { isWide, isLow, textScale } = useTheme();
  const { paddingHorizontal, ...column } = usePageColumn();
  const { device } = useServices();
  useKeepAwake();
  // The last portion's toast would cover this one's ratings.
  useEffect(hideToast, []);
  const [at, setAt] = useState(0);
  const [shown, setShown] = useState(0);
  const [parts] = useState(() => byPage(versesOf(portion)));
  const words = useMemo(() => wordPlaces(parts[at]!, text), [parts, at, text]);
  const page = PAGES.of(parts[at]!.from);
  const isAllShown = shown >= words.length;
  const isLastPage = at === parts.length - 1;

  function reveal(count: number) {
    setShown(count);
    const uncovered = words.slice(shown, count);
    device.announce(uncovered.map(({ verse, word }) => wordsOf(text[verse]!)[word - 1]).join(' '));
  }

  function turn(by: number) {
    setAt(at + by);
    setShown(0);
  }

  const controls = (
    <Column gap="md">
      {parts.length > 1 && (
        <Pager
          title={t('common.page', { page })}
          caption={t('khatma.outOf', { part: at + 1, whole: parts.length })}
          previous={{
            label: t('reader.page.previous'),
            disabled: at === 0,
            onPress: () => turn(-1),
          }}
          next={{ label: t('reader.page.next'), disabled: isLastPage, onPress: () => turn(1) }}
        />
      )}
      <Row gap="sm" wrap>
        {isAllShown && !isLastPage ? (
          <Button
            compact
            style={GROWING}
            title={t('hifz.review.goOn', { page: page + 1 })}
            onPress={() => turn(1)}
          />
        ) : (
          <>
            <Button
              compact
              style={GROWING}
              title={t('hifz.review.nextWord')}
              disabled={isAllShown}
              onPress={() => reveal(shown + 1)}
            />
            <Button
              compact
              kind="soft"
              style={GROWING}
              title={t('hifz.review.nextVerse')}
              disabled={isAllShown}
              onPress={() => reveal(shownAfterVerse(words, shown))}
            />
          </>
        )}
        <IconButton
          tone="soft"
          icon={isAllShown ? EyeOff : Eye}
          label={t(isAllShown ? 'hifz.review.hide' : 'hifz.review.showAll')}
          onPress={() => setShown(isAllShown ? 0 : words.length)}
        />
      </Row>
      <Ratings portion={portion} />
    </Column>
  );
  const isBeside = isWide || isLow;
  // Enlarged, the controls would leave no room for the page.
  const hasFooter = !isBeside && textScale === 1;
  const rest = (
    <Column gap="lg" style={{ paddingHorizontal: paddingHorizontal - SPACE.sm }}>
      {!hasFooter && controls}
      {(!hasFooter || parts.length === 1) && (
        <AppText variant="small" ink="muted">
          {t('hifz.review.tip')}
        </AppText>
      )}
    </Column>
  );

  return (
    <ScreenFrame
      title={t('hifz.review.title')}
      caption={versesLabel(locale, versesOf(portion))}
      actions={<ListenButton verses={versesOf(portion)} />}
      footer={hasFooter && controls}
    >
      <Row grow gap="none" align="stretch" style={column}>
        <PageScroller {...PANE} above={SPACE.sm}>
          <HiddenPage
            page={page}
            words={words}
            shown={shown}
            onShow={reveal}
            around={hasFooter ? AROUND_PAGE.withFooter : AROUND_PAGE.header}
          />
          {!isBeside && rest}
        </PageScroller>
        {isBeside && <ScrollView {...PANE}>{rest}</ScrollView>}
      </Row>
    </ScreenFrame>
  );
}
