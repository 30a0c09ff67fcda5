import Check from 'lucide-react-native/icons/check';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Column, Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { IconButton } from '../../components/atoms/IconButton';
import { beadAt, type Program } from '../../features/dhikr/tasbih';
import { useLocale } from '../../hooks/useLocale';
import { SPACE, TARGET } from '../../theme/metrics';
import { clamp } from '../../utils/numbers';
import { CountOrb } from '../worship/CountOrb';
import { useTally } from './useTally';

/** The height that the header, the words, the count and the dock need. */
const ROOM_FOR_THE_REST = 570;

export function BeadCounter({ program }: { program: Program }) {
  const { t, format } = useLocale();
  const { width, height } = useWindowDimensions();
  const { taps, tap, undo, reset } = useTally(program);
  const { stepIndex, count, rounds, reached } = beadAt(program, taps);
  const goal = program.steps[stepIndex]!.count;
  const size = clamp(
    Math.min(height - ROOM_FOR_THE_REST, width - 2 * (TARGET + SPACE.xl)),
    136,
    280,
  );
  const status = [
    reached && t(`dhikr.tasbih.reached.${reached}`),
    rounds > 0 && t('dhikr.tasbih.rounds', { count: rounds }),
  ];

  return (
    <Column gap="md" align="center">
      <Column align="center">
        <Row gap="sm" align="baseline">
          <AppText testID="tasbih-count" variant="counter" ink="heading">
            {format.digits(count)}
          </AppText>
          <AppText testID="tasbih-goal" variant="cellFigure" ink="muted">
            {t('dhikr.ofGoal', { goal })}
          </AppText>
        </Row>
        <AppText
          testID="tasbih-status"
          variant="label"
          ink={reached ? 'accent' : 'muted'}
          numberOfLines={1}
        >
          {status.filter(Boolean).join(t('dhikr.separator')) || t('dhikr.tapToCount')}
        </AppText>
      </Column>
      <Row gap="none" align="flex-end">
        <IconButton
          icon={RotateCcw}
          tone="soft"
          label={t('dhikr.tasbih.reset')}
          disabled={taps === 0}
          onPress={reset}
        />
        <CountOrb
          size={size}
          fraction={count / goal}
          isAtTarget={reached !== null}
          label={t('dhikr.countButton', { done: count, goal })}
          onPress={tap}
        >
          <Icon icon={reached ? Check : Pointer} size={size / 5} />
        </CountOrb>
        <IconButton
          icon={Undo2}
          mirrors
          tone="soft"
          label={t('common.undo')}
          disabled={taps === 0}
          onPress={undo}
        />
      </Row>
    </Column>
  );
}
