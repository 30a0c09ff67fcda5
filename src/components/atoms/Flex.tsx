import { View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACE, type Space } from '../../theme/metrics';

type FlexProps = ViewProps & {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
};

export function Column({ gap = 'none', align, justify, grow, style, ...rest }: FlexProps) {
  const layout = { gap: SPACE[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({
  gap = 'md',
  align = 'center',
  wrap,
  style,
  ...rest
}: FlexProps & { wrap?: boolean }) {
  const layout = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Column {...rest} gap={gap} align={align} style={[layout, style]} />;
}
