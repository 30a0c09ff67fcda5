import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { ToneContext, useSurface } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconProps } from './Icon';
import type { TouchProps } from './Touch';
import { useSinglePress } from './useSinglePress';

type Props = Omit<TouchProps, 'onPress'> &
  Partial<Pick<IconProps, 'icon' | 'mirrors'>> & {
    title: string;
    /** While a returned promise is pending, further presses are ignored. */
    onPress: () => unknown;
    kind?: 'primary' | 'gold' | 'soft' | 'plain' | 'danger';
    compact?: boolean;
  };

export function Button({
  title,
  onPress,
  kind = 'primary',
  compact,
  icon,
  mirrors,
  style,
  ...rest
}: Props) {
  const plain = useContext(ToneContext);
  const soft = useSurface().inset;
  const tone = ({ primary: 'emerald', gold: 'bright', danger: 'danger', soft, plain } as const)[
    kind
  ];
  const { press, isBusy } = useSinglePress(onPress);
  const glyph = icon && <Icon icon={icon} mirrors={mirrors} size={compact ? 18 : 20} />;

  return (
    <Card
      {...rest}
      tone={tone}
      radius="pill"
      padding="sm"
      gap="sm"
      onPress={press}
      aria-busy={isBusy}
      style={[
        styles.button,
        { paddingHorizontal: compact ? SPACE.lg : SPACE.xl },
        !compact && styles.tall,
        kind === 'plain' && { backgroundColor: 'transparent' },
        isBusy && styles.busy,
        style,
      ]}
    >
      {!mirrors && glyph}
      <AppText variant={compact ? 'label' : 'strong'} ink="heading" align="center">
        {title}
      </AppText>
      {mirrors && glyph}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: RADIUS.hero,
  },
  tall: { minHeight: 52 },
  busy: { opacity: 0.85 },
});
