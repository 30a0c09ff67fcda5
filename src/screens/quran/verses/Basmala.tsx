import { Card } from '../../../components/atoms/Card';
import { QuranText } from '../../../components/organisms/script/QuranText';
import { BASMALA } from '../../../features/quran';
import { SPACE } from '../../../theme/metrics';

export const BASMALA_HEIGHT = 88;

/** `width` is the room that it has: it shrinks to stay on one line. */
export function Basmala({ width }: { width: number }) {
  const inner = Math.min(width - 2 * SPACE.xl, 280);
  return (
    <Card tone="panel" radius="pill" padding="none" style={CAPSULE}>
      <QuranText
        verse={BASMALA}
        medallion={false}
        align="center"
        fixedSize
        size={inner / 10}
        width={inner}
      />
    </Card>
  );
}

const CAPSULE = {
  height: BASMALA_HEIGHT - 2 * SPACE.sm,
  marginVertical: SPACE.sm,
  paddingHorizontal: SPACE.md,
  alignSelf: 'center',
  justifyContent: 'center',
} as const;
