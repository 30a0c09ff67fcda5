import type { LucideIcon } from 'lucide-react-native';
import { SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useSurface } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

type Props = { text: string; tone?: Tone; icon?: LucideIcon; testID?: string };

const LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  flexShrink: 1,
  paddingHorizontal: SPACE.md,
} as const;

/** A small pill that states something. It cannot be pressed. */
export function Tag({ text, tone, icon, testID }: Props) {
  const { inset } = useSurface();
  return (
    <Card tone={tone ?? inset} radius="pill" padding="xs" gap="xs" style={LAYOUT} testID={testID}>
      {icon && <Icon icon={icon} size={14} />}
      <AppText variant="caption" ink="heading" language="auto">
        {text}
      </AppText>
    </Card>
  );
}
