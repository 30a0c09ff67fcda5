import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Disc } from '../atoms/Disc';
import { Icon } from '../atoms/Icon';
import { Mark } from '../atoms/Mark';
import { Touch } from '../atoms/Touch';

type Slot = {
  key: string;
  label: string;
  icon: LucideIcon;
  isActive: boolean;
  onPress: () => void;
};

function DockSlot({ label, icon, isActive, onPress }: Omit<Slot, 'key'>) {
  const { isWide, isLow, shadows } = useTheme();
  const disc = isLow ? 36 : 48;
  return (
    <Touch
      role="tab"
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.slot, !isWide && styles.share, isLow && styles.tight]}
    >
      <View style={[styles.seat, isWide && { height: disc }]}>
        {isActive ? (
          <View style={[styles.raised, { boxShadow: shadows.row }]}>
            <Disc tone="emerald" size={disc}>
              <Icon icon={icon} ink="accent" />
            </Disc>
          </View>
        ) : (
          <Icon icon={icon} ink="muted" />
        )}
      </View>
      <AppText variant="cell" ink={isActive ? 'heading' : 'muted'} numberOfLines={1}>
        {label}
      </AppText>
    </Touch>
  );
}

/** The five tabs: along the foot of a phone, and down the side of a wide screen. */
export function Dock({ slots }: { slots: Slot[] }) {
  const { isWide, isLow, surfaces, shadows } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const look = { backgroundColor: surfaces.page.background, boxShadow: shadows.dock };
  const tabs = slots.map(({ key, ...slot }) => <DockSlot key={key} {...slot} />);

  if (!isWide)
    return (
      <View role="tablist" style={[styles.bar, look, { paddingBottom: bottom }]}>
        {tabs}
      </View>
    );
  return (
    <View style={[styles.rail, look, { paddingTop: top }]}>
      <ScrollView contentContainerStyle={[styles.railContent, isLow && styles.centred]}>
        {!isLow && <Mark size={48} />}
        <View role="tablist" aria-orientation="vertical" style={styles.railTabs}>
          {tabs}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
  },
  rail: { width: 104, zIndex: 1 },
  railContent: { alignItems: 'center', gap: SPACE.lg, paddingVertical: SPACE.xl },
  railTabs: { alignSelf: 'stretch' },
  slot: { alignItems: 'center', gap: 2, paddingVertical: SPACE.sm, borderRadius: RADIUS.row },
  share: { flex: 1 },
  seat: { height: 32, justifyContent: 'flex-end' },
  tight: { paddingVertical: SPACE.xs },
  centred: { flexGrow: 1, justifyContent: 'center', paddingVertical: 0 },
  raised: { borderRadius: RADIUS.pill },
});
