import { AppText } from '../../components/atoms/AppText';
import { Column, Row } from '../../components/atoms/Flex';
import { beadAt, tapsOn, type Program } from '../../features/dhikr/tasbih';
import type { Day } from '../../features/time';
import { useAfterFrame } from '../../hooks/useAfterFrame';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../store/settingsStore';
import { EVEN_DIGITS } from '../../theme/textVariants';
import { BeadPad } from './BeadPad';

type Props = { program: Program; today: Day };

/** Renders its caller again only when what it picks from the taps has changed. */
const useTaps = ({ program, today }: Props, pick: (taps: number) => number) =>
  useSettings(({ tasbihTallies }) => pick(tapsOn(today, tasbihTallies, program)));

function Count(props: Props) {
  const { format } = useLocale();
  return format.digits(useTaps(props, taps => beadAt(props.program, taps).count));
}

function Goal(props: Props) {
  const { t } = useLocale();
  const step = useTaps(props, taps => beadAt(props.program, taps).stepIndex);
  return t('dhikr.ofGoal', { goal: props.program.steps[step]!.count });
}

function FollowingPad({ size, ...props }: Props & { size: number }) {
  const taps = useAfterFrame(useTaps(props, all => all));
  return <BeadPad program={props.program} taps={taps} size={size} />;
}

/** A tap changes only the digits at first. The orb, which costs more, follows them. */
export function BeadCounter({ program, size }: { program: Program; size: number }) {
  const counted = { program, today: useToday() };
  return (
    <Column align="center">
      <Row gap="sm" align="baseline">
        <AppText testID="tasbih-count" variant="counter" ink="heading" style={EVEN_DIGITS}>
          <Count {...counted} />
        </AppText>
        <AppText testID="tasbih-goal" variant="cellFigure" ink="muted">
          <Goal {...counted} />
        </AppText>
      </Row>
      <FollowingPad {...counted} size={size} />
    </Column>
  );
}
