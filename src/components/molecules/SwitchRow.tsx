import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Omit<ListRowProps, 'value' | 'onPress'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch. It is drawn here because the systems' own do not mirror live. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const { surfaces, outline } = useTheme();
  const track = value
    ? ({
        backgroundColor: surfaces.emerald.background,
        borderColor: surfaces.page.heading,
        alignItems: 'flex-end',
      } as const)
    : { borderColor: outline };
  const thumb = { backgroundColor: value ? surfaces.bright.background : outline };
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, thumb]} />
        </View>
      }
    />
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
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill },
});
