import { AppText } from '../../components/atoms/AppText';
import { HeroCard } from '../../components/molecules/HeroCard';
import type { MosqueDay } from '../../features/prayer/mosque/mosqueTable';
import { useLocale } from '../../hooks/useLocale';

export function MosqueSummary({ fileName, days }: { fileName: string; days: MosqueDay[] }) {
  const { t, format } = useLocale();
  return (
    <HeroCard gap="xs" testID="mosque-summary" style={{ alignItems: 'flex-start' }}>
      <AppText variant="label" ink="muted" language="auto">
        {fileName}
      </AppText>
      <AppText variant="title" ink="heading">
        {t('dates.days', { count: days.length })}
      </AppText>
      <AppText variant="label" ink="accent">
        {t('prayer.span', { first: format.day(days[0]!.day), last: format.day(days.at(-1)!.day) })}
      </AppText>
    </HeroCard>
  );
}
