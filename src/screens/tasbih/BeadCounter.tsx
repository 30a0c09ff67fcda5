import { memo, useDeferredValue } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Column, Row } from '../../components/atoms/Flex';
import { beadAt, tapsOn, type Program } from '../../features/dhikr/tasbih';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../store/settingsStore';
import { EVEN_DIGITS } from '../../theme/textVariants';
import { BeadPad } from './BeadPad';

const Goal = memo(function Goal({ goal }: { goal: number }) {
  const { t } = useLocale();
  return (
    <AppText testID="tasbih-goal" variant="cellFigure" ink="muted">
      {t('dhikr.ofGoal', { goal })}
    </AppText>
  );
});

/** A tap draws the number first. The orb, which costs more, follows it. */
export function BeadCounter({ program, size }: { program: Program; size: number }) {
  const { format } = useLocale();
  const today = useToday();
  const taps = useSettings(({ tasbihTallies }) => tapsOn(today, tasbihTallies, program));
  const { stepIndex, count } = beadAt(program, taps);

  return (
    <Column align="center">
      <Row gap="sm" align="baseline">
        <AppText testID="tasbih-count" variant="counter" ink="heading" style={EVEN_DIGITS}>
          {format.digits(count)}
        </AppText>
        <Goal goal={program.steps[stepIndex]!.count} />
      </Row>
      <BeadPad program={program} taps={useDeferredValue(taps)} size={size} />
    </Column>
  );
}
