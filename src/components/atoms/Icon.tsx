import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import type { Ink } from '../../theme/palettes';
import { useSurface } from '../../theme/useTheme';

export type IconProps = {
  icon: LucideIcon;
  ink?: Ink;
  size?: number;
  filled?: boolean;
  /** For arrows and chevrons, which point the other way in Arabic. */
  mirrors?: boolean;
};

const MIRRORED = { transform: [{ scaleX: -1 }] };

export function Icon({ icon: Glyph, ink = 'heading', size = 22, filled, mirrors }: IconProps) {
  const color = useSurface()[ink];
  const { isRtl } = useLocale();
  return (
    <View aria-hidden style={mirrors && isRtl && MIRRORED}>
      <Glyph color={color} size={size} fill={filled ? color : 'none'} />
    </View>
  );
}
