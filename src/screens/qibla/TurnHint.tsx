import Check from 'lucide-react-native/icons/check';
import Compass from 'lucide-react-native/icons/compass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import type { Guidance } from '../../features/qibla';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useSpoken } from '../../hooks/useSpoken';
import { SPACE } from '../../theme/metrics';

const ICONS = {
  aligned: Check,
  slightlyLeft: RotateCcw,
  left: RotateCcw,
  slightlyRight: RotateCw,
  right: RotateCw,
  behind: RefreshCw,
};

/** Says, speaks and pulses which way to turn. Without guidance it shows `otherwise`. */
export function TurnHint({ guidance, otherwise }: { guidance?: Guidance; otherwise: string }) {
  const { haptics } = useServices();
  const { t } = useLocale();
  const hint = guidance && t(`qibla.guidance.${guidance}`);
  const isAligned = guidance === 'aligned';

  useEffect(() => {
    if (isAligned) haptics.pulse('success');
  }, [isAligned, haptics]);

  useSpoken(hint);

  return (
    <Card
      testID="qibla-hint"
      tone={isAligned ? 'bright' : 'panel'}
      padding="md"
      style={{ paddingHorizontal: SPACE.xl, maxWidth: '100%' }}
    >
      <Row gap="sm">
        <Icon icon={guidance ? ICONS[guidance] : Compass} size={20} />
        <AppText variant="strong" ink="heading">
          {hint ?? otherwise}
        </AppText>
      </Row>
    </Card>
  );
}
