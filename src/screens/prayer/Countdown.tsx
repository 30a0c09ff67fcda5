import { AppText } from '../../components/atoms/AppText';
import type { Instant } from '../../features/time';
import { useClock } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';

export const EVEN_DIGITS = { fontVariant: ['tabular-nums' as const] };

/** The only part of a screen that renders each second. */
export function Countdown({ until }: { until: Instant }) {
  const { format } = useLocale();
  const seconds = useClock(now => Math.ceil((until - now) / 1000));
  return (
    <AppText variant="section" ink="accent" role="timer" style={EVEN_DIGITS}>
      {format.duration(seconds)}
    </AppText>
  );
}
