import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column, Row } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { Grid } from '../../components/molecules/Grid';
import { Pager } from '../../components/molecules/Pager';
import { Screen } from '../../components/organisms/Screen';
import { byPage, shownAfterVerse, wordPlaces } from '../../features/hifz/pages';
import { versesOf, type Portion } from '../../features/hifz/portion';
import { PAGES, wordsOf } from '../../features/quran';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { versesLabel } from '../../i18n/labels/rangeLabel';
import { hideToast } from '../../store/toastStore';
import { useTheme } from '../../theme/useTheme';
import { HiddenPage } from './HiddenPage';
import { ListenButton } from './ListenButton';
import { Ratings } from './Ratings';

const AROUND_PAGE = { header: 112, withFooter: 330 };
const GROWING = { flexGrow: 1 };

export function Review({ portion, text }: { portion: Portion; text: string[] }) {
  const locale = useLocale();
  const { t } = locale;
  const { isWide, isLow, textScale } = useTheme();
  const { device } = useServices();
  useKeepAwake();
  // The last portion's toast would cover this one's ratings.
  useEffect(hideToast, []);
  const scroller = useRef<ScrollView>(null);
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
    scroller.current?.scrollTo({ y: 0, animated: false });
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
  // Enlarged, the controls would leave no room for the page.
  const hasFooter = !isWide && !isLow && textScale === 1;

  return (
    <Screen
      title={t('hifz.review.title')}
      caption={versesLabel(locale, versesOf(portion))}
      actions={<ListenButton verses={versesOf(portion)} />}
      scrollRef={scroller}
      footer={hasFooter && controls}
    >
      <Grid gap={isWide ? 'xxl' : 'sm'}>
        <HiddenPage
          page={page}
          words={words}
          shown={shown}
          onShow={reveal}
          around={hasFooter ? AROUND_PAGE.withFooter : AROUND_PAGE.header}
        />
        <Column gap="lg">
          {!hasFooter && controls}
          {(!hasFooter || parts.length === 1) && (
            <AppText variant="small" ink="muted">
              {t('hifz.review.tip')}
            </AppText>
          )}
        </Column>
      </Grid>
    </Screen>
  );
}
