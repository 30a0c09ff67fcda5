import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Check from 'lucide-react-native/icons/check';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column, Row } from '../../components/atoms/Flex';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Tag } from '../../components/atoms/Tag';
import { HeroCard } from '../../components/molecules/HeroCard';
import { OnwardButton } from '../../components/molecules/OnwardButton';
import type { Khatma } from '../../features/khatma/khatma';
import type { Share } from '../../features/khatma/progress';
import { PAGES } from '../../features/quran';
import { useLocale } from '../../hooks/useLocale';
import { pagesLabel, versesLabel } from '../../i18n/labels/rangeLabel';
import { openPath } from '../../store/navigator';
import { useKhatmaChanges } from './useKhatmaChanges';
import { usePageReached } from './usePageReached';

export function ShareHero({ khatma, share }: { khatma: Khatma; share: Share }) {
  const locale = useLocale();
  const { t, format } = locale;
  const { markUpTo } = useKhatmaChanges(khatma);
  const { phase, firstPage, lastPage, nextPage, pages } = share;
  const { reached, readFrom } = usePageReached(khatma.id, share);
  const read = nextPage - firstPage;
  const soFar =
    read > pages ? t('khatma.ahead', { count: read - pages }) : t('khatma.soFar', { read, pages });

  return (
    <HeroCard gap="lg" style={{ flexGrow: 1, justifyContent: 'space-between' }}>
      <Row>
        <Tag
          icon={phase === 'met' ? Check : undefined}
          text={t(`khatma.phases.${phase}`, { date: format.day(khatma.startDate, 'weekday') })}
        />
      </Row>
      <Column gap="xs">
        <AppText variant="title" ink="heading" testID="khatma-range">
          {pagesLabel(locale, firstPage, lastPage)}
        </AppText>
        <AppText variant="small" ink="muted">
          {versesLabel(locale, { from: PAGES.range(firstPage).from, to: PAGES.range(lastPage).to })}
        </AppText>
      </Column>
      {phase === 'waiting' ? (
        <AppText ink="muted">{t('khatma.waits')}</AppText>
      ) : (
        <Column gap="md">
          <ProgressBar fraction={read / pages} label={t('khatma.phases.reading')} height={6} />
          <AppText variant="small" ink="muted">
            {read > 0 ? soFar : t('khatma.notBegun')}
          </AppText>
          <OnwardButton
            title={t('khatma.readFrom', { page: readFrom })}
            onPress={() => openPath(`/quran/page/${readFrom}?aside=khatma`)}
          />
          {phase !== 'met' && (
            <Button
              kind="soft"
              icon={Check}
              title={t('khatma.markRead')}
              onPress={() => markUpTo(lastPage)}
            />
          )}
          {reached > nextPage && reached !== lastPage && (
            <Button
              kind="soft"
              icon={BookmarkCheck}
              title={t('khatma.markReached', { page: reached })}
              onPress={() => markUpTo(reached)}
            />
          )}
        </Column>
      )}
    </HeroCard>
  );
}
