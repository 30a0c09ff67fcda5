import Check from 'lucide-react-native/icons/check';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Column, Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { IconButton } from '../../components/atoms/IconButton';
import { CountOrb } from '../../components/organisms/dhikr/CountOrb';
import { beadAt, type Program } from '../../features/dhikr/tasbih';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/useTheme';
import { useTally } from './useTally';

type Props = { program: Program; taps: number; size: number };

/** The orb, with reset and undo beside it and what the last tap finished above it. */
export const BeadPad = memo(function BeadPad({ program, taps, size }: Props) {
  const { t, format } = useLocale();
  const { isCramped } = useTheme();
  const { tap, undo, reset } = useTally(program);
  const { stepIndex, count, rounds, reached } = beadAt(program, taps);
  const goal = program.steps[stepIndex]!.count;
  const status = [
    reached && t(`dhikr.tasbih.reached.${reached}`),
    rounds > 0 && t('dhikr.tasbih.rounds', { count: rounds }),
  ];

  return (
    <Column gap="md" align="center">
      <AppText
        testID="tasbih-status"
        variant={isCramped ? 'cell' : 'label'}
        ink={reached ? 'accent' : 'muted'}
        numberOfLines={1}
      >
        {format.facts(...status) || t('dhikr.tapToCount')}
      </AppText>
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
          count={taps}
          fraction={count / goal}
          isAtTarget={reached !== null}
          label={t('dhikr.countButton', { done: count, goal })}
          onPress={tap}
        >
          <Icon icon={reached === 'round' ? Check : Pointer} size={size / 5} />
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
});
