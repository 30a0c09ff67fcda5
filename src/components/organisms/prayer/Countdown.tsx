import { twoDigits, type Instant } from '../../../features/time';
import { useClock } from '../../../hooks/useClock';
import { useHasPainted } from '../../../hooks/useAfterFrame';
import { useLocale } from '../../../hooks/useLocale';
import { waitLabel } from '../../../i18n/labels/waitLabel';
import { EVEN_DIGITS } from '../../../theme/textVariants';
import { AppText } from '../../atoms/AppText';

/** The only part that renders each second. It keeps its hours, or 12:08 would pass for a time. */
export function Countdown({ until }: { until: Instant }) {
  const { t, format } = useLocale();
  const seconds = useClock(now => Math.max(0, Math.ceil((until - now) / 1000)));
  const minutes = Math.floor(seconds / 60);
  const parts = [Math.floor(minutes / 60), twoDigits(minutes % 60), twoDigits(seconds % 60)];
  // A screen reader says a focused button anew whenever its name changes, so that has no seconds.
  const spoken = useHasPainted() ? waitLabel(t, Math.ceil(seconds / 60)) : undefined;
  return (
    <AppText variant="section" ink="accent" role="timer" aria-label={spoken} style={EVEN_DIGITS}>
      {format.digits(parts.join(':'))}
    </AppText>
  );
}
