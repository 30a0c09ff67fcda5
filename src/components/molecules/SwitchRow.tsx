import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Omit<ListRowProps, 'value' | 'onPress' | 'children'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch. It is drawn here because the systems' own do not mirror live. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const { surfaces, outline, isCramped } = useTheme();
  const track = value
    ? ({
        backgroundColor: surfaces.emerald.background,
        borderColor: surfaces.page.heading,
        alignItems: 'flex-end',
      } as const)
    : { borderColor: outline };
  const thumb = { backgroundColor: value ? surfaces.bright.background : outline };
  const control = (
    <View style={[styles.track, track, isCramped && styles.below]}>
      <View style={[styles.thumb, thumb]} />
    </View>
  );
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={!isCramped && control}
    >
      {isCramped && control}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    alignItems: 'flex-start',
  },
  below: { marginTop: SPACE.sm },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill },
});
