import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Flex';
import { Segmented } from '../../components/molecules/Choices';
import { Grid } from '../../components/molecules/Grid';
import { HeroCard } from '../../components/molecules/HeroCard';
import { ListRow } from '../../components/molecules/ListRow';
import { NumberField } from '../../components/molecules/NumberField';
import { DaySheet } from '../../components/organisms/DaySheet';
import { PLAN_DAYS, type KhatmaPlan } from '../../features/khatma/khatma';
import { endDateOf, plannedPagesADay } from '../../features/khatma/progress';
import { PAGES } from '../../features/quran';
import { addDays } from '../../features/time';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { Figure } from './Figure';

const LENGTHS = [
  ['week', 7],
  ['month', 30],
  ['twoMonths', 60],
  ['year', 365],
] as const;

export function PlanForm({ onStart }: { onStart: (plan: KhatmaPlan) => Promise<void> }) {
  const { t, format } = useLocale();
  const today = useToday();
  const [days, setDays] = useState<number | null>(30);
  const [startPage, setStartPage] = useState<number | null>(1);
  const [chosenDate, setChosenDate] = useState<string>();
  const daySheet = useSheet();
  const startDate = chosenDate && chosenDate > today ? chosenDate : today;
  const plan = days && startPage ? { days, startPage, startDate } : null;

  return (
    <Grid gap="xl">
      <Column gap="lg">
        <NumberField label={t('khatma.form.days')} value={days} onChange={setDays} {...PLAN_DAYS} />
        <Segmented<number>
          label={t('khatma.form.usualLengths')}
          options={LENGTHS.map(([name, value]) => ({ value, label: t(`khatma.form.${name}`) }))}
          value={days}
          onChange={setDays}
        />
        <NumberField
          label={t('khatma.form.startPage')}
          hint={startPage ? format.verse(PAGES.range(startPage).from) : undefined}
          value={startPage}
          onChange={setStartPage}
          min={1}
          max={PAGES.count}
        />
        <ListRow
          tone="card"
          icon={CalendarDays}
          title={t('khatma.form.startDate')}
          value={startDate === today ? t('dates.today') : format.day(startDate)}
          onPress={daySheet.show}
        />
        <DaySheet
          sheet={daySheet}
          title={t('khatma.form.startDate')}
          value={startDate}
          min={today}
          max={addDays(today, PLAN_DAYS.max)}
          onChange={setChosenDate}
        />
      </Column>
      <HeroCard gap="lg" testID="khatma-preview">
        <Column gap="lg" aria-live="polite">
          <AppText variant={plan ? 'title' : 'body'} ink="heading">
            {plan
              ? t('khatma.form.pace', { count: plannedPagesADay(plan) })
              : t('khatma.form.incomplete')}
          </AppText>
          {plan && (
            <Figure label={t('khatma.endDate')} value={format.day(endDateOf(plan), 'full')} />
          )}
        </Column>
        <AppText variant="small" ink="muted">
          {t('khatma.form.note')}
        </AppText>
        <Button
          kind="gold"
          title={t('khatma.form.start')}
          disabled={!plan}
          onPress={() => onStart(plan!)}
        />
      </HeroCard>
    </Grid>
  );
}
