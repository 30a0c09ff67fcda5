import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Grid } from '../../components/molecules/Grid';
import { ListRow } from '../../components/molecules/ListRow';
import { Notice } from '../../components/molecules/Notice';
import { RowGroup } from '../../components/molecules/Section';
import { DaySheet } from '../../components/organisms/DaySheet';
import { PLAN_DAYS, type Khatma } from '../../features/khatma/khatma';
import { endAtPlannedPace, endDateOf, shareOn } from '../../features/khatma/progress';
import { PAGES } from '../../features/quran';
import { addDays } from '../../features/time';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { askToConfirm } from '../../store/dialogStore';
import { LastPageRow } from './LastPageRow';
import { ProgressPanel } from './ProgressPanel';
import { ShareHero } from './ShareHero';
import { useKhatmaChanges } from './useKhatmaChanges';

export function ActiveKhatma({ khatma }: { khatma: Khatma }) {
  const { t, format } = useLocale();
  const today = useToday();
  const changes = useKhatmaChanges(khatma);
  const daySheet = useSheet();
  const share = shareOn(khatma, today);
  const isOverdue = share.phase === 'overdue';
  const offeredEnd = isOverdue ? endAtPlannedPace(khatma, today) : endDateOf(khatma);
  const earliestEnd = share.phase === 'waiting' ? khatma.startDate : today;

  const askingFirst = (what: 'finish' | 'abandon', act: () => unknown) => ({
    title: t(`khatma.${what}.row`),
    trailing: null,
    async onPress() {
      const isSure = await askToConfirm({
        tone: what === 'finish' ? 'success' : 'danger',
        title: t(`khatma.${what}.title`),
        message: t(`khatma.${what}.message`),
        action: t(`khatma.${what}.action`),
      });
      if (isSure) act();
    },
  });

  return (
    <>
      {isOverdue && (
        <Notice
          icon={CalendarClock}
          title={t('khatma.overdue.title')}
          message={t('khatma.overdue.message')}
          action={{
            title: t('khatma.overdue.action', { date: format.day(offeredEnd) }),
            onPress: () => changes.endOn(offeredEnd),
          }}
        />
      )}
      <Grid gap="lg">
        <ShareHero khatma={khatma} share={share} />
        <ProgressPanel khatma={khatma} share={share} />
      </Grid>
      <RowGroup>
        <Grid gap="none">
          {share.phase !== 'waiting' && <LastPageRow khatma={khatma} />}
          <ListRow
            icon={CalendarClock}
            title={t('khatma.moveEnd')}
            hint={format.day(endDateOf(khatma), 'full')}
            onPress={daySheet.show}
          />
          {share.nextPage > share.firstPage && (
            <ListRow
              icon={Undo2}
              title={t('khatma.unmark')}
              trailing={null}
              onPress={changes.unmarkToday}
            />
          )}
          {share.phase !== 'waiting' && (
            <ListRow
              icon={CheckCheck}
              {...askingFirst('finish', () => changes.markUpTo(PAGES.count))}
            />
          )}
          <ListRow icon={CircleOff} {...askingFirst('abandon', changes.abandon)} />
        </Grid>
      </RowGroup>
      <DaySheet
        sheet={daySheet}
        title={t('khatma.endDate')}
        value={offeredEnd}
        min={earliestEnd}
        max={addDays(earliestEnd, PLAN_DAYS.max - 1)}
        onChange={changes.endOn}
      />
    </>
  );
}
