import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { AppText } from '../../components/atoms/AppText';
import { Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { IconButton } from '../../components/atoms/IconButton';
import { CountOrb } from '../../components/organisms/dhikr/CountOrb';
import { afterUnsaying, shownDhikr, timesSaid } from '../../features/dhikr/azkarSession';
import { useLocale } from '../../hooks/useLocale';
import { WIDTH } from '../../theme/metrics';
import type { SessionProps } from './useSessionControls';

const BAR = { width: '100%', maxWidth: WIDTH.dialog, alignSelf: 'center' } as const;

export function SessionCounter({ set, session, controls }: SessionProps) {
  const { t, format } = useLocale();
  const dhikr = shownDhikr(set, session);
  const done = timesSaid(session, dhikr);
  const goal = dhikr.count;
  const taps = Object.values(session.counts).reduce((sum, count) => sum + count, 0);

  function arrow(name: 'previous' | 'next') {
    const neighbour = set.items[set.items.indexOf(dhikr) + (name === 'next' ? 1 : -1)];
    return (
      <IconButton
        icon={name === 'next' ? ChevronRight : ChevronLeft}
        mirrors
        tone="soft"
        label={t(`common.${name}`)}
        disabled={!neighbour}
        onPress={() => neighbour && controls.show(neighbour)}
      />
    );
  }
  return (
    <Row gap="none" justify="space-between" style={BAR}>
      <IconButton
        icon={RotateCcw}
        label={t('dhikr.azkar.restart')}
        disabled={taps === 0}
        onPress={controls.restart}
      />
      {arrow('previous')}
      <CountOrb
        size={116}
        count={taps}
        fraction={done / goal}
        isAtTarget={done === goal}
        label={t('dhikr.countButton', { done, goal })}
        onPress={controls.say}
      >
        {done === 0 ? (
          <Icon icon={Pointer} size={32} />
        ) : (
          <>
            <AppText variant="title" selectable={false}>
              {format.digits(done)}
            </AppText>
            <AppText variant="cell" ink="muted" selectable={false}>
              {t('dhikr.ofGoal', { goal })}
            </AppText>
          </>
        )}
      </CountOrb>
      {arrow('next')}
      <IconButton
        icon={Undo2}
        mirrors
        label={t('common.undo')}
        disabled={!afterUnsaying(set, session)}
        onPress={controls.undo}
      />
    </Row>
  );
}
