import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Directed } from '../../../components/atoms/Directed';
import { IconButton } from '../../../components/atoms/IconButton';
import { Unhurried } from '../../../components/atoms/Unhurried';
import { useLocale } from '../../../hooks/useLocale';
import { SPACE } from '../../../theme/metrics';

type Props = { isFirst: boolean; isLast: boolean; onStep: (step: number) => void };

/** The arrows in the lower corners. The next page lies to the left. */
export function PageArrows({ isFirst, isLast, onStep }: Props) {
  const { t } = useLocale();
  // A quick second tap can come before the arrows have rendered again.
  const step = useRef(onStep);
  useLayoutEffect(() => {
    step.current = onStep;
  });

  return (
    <Unhurried>
      <Directed language="en" style={styles.corners}>
        <IconButton
          icon={ChevronLeft}
          ink="muted"
          label={t('reader.page.next')}
          disabled={isLast}
          onPress={() => step.current(1)}
        />
        <IconButton
          icon={ChevronRight}
          ink="muted"
          label={t('reader.page.previous')}
          disabled={isFirst}
          onPress={() => step.current(-1)}
        />
      </Directed>
    </Unhurried>
  );
}

const styles = StyleSheet.create({
  corners: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingHorizontal: SPACE.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
