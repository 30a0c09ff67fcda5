import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Dock } from '../components/organisms/Dock';
import { useLocale } from '../hooks/useLocale';
import { usePaper } from '../hooks/usePaper';
import { openPath } from '../store/navigator';
import { useTheme } from '../theme/useTheme';
import type { Placement } from './routes';
import { TABS, type TabName } from './tabs';

type Props = Placement & {
  /** Returns to another tab as it was left. Without it, a tab opens on its first screen. */
  onSwitch?: (tab: TabName) => void;
  /** Stands between the screen and the dock. */
  bar?: React.ReactNode;
  children: React.ReactNode;
};

/** A screen with the dock beside or under it. */
export function ShellFrame({ tab, fullScreen, onPaper, onSwitch, bar, children }: Props) {
  const { t } = useLocale();
  const { isWide } = useTheme();
  const insets = useSafeAreaInsets();
  const paper = usePaper().surfaces.page.background;

  const slots = TABS.map(({ name, root, icon }) => {
    const isActive = name === tab;
    const onPress = () => (onSwitch && !isActive ? onSwitch(name) : openPath(root));
    return { key: name, label: t(`common.tabs.${name}`), icon, isActive, onPress };
  });

  return (
    <View
      style={[
        styles.fill,
        { flexDirection: isWide ? 'row' : 'column-reverse' },
        { paddingHorizontal: Math.max(insets.left, insets.right) },
      ]}
    >
      {/* It and the player are first in the tab order, where no long list stands in the way. */}
      {!fullScreen && <Dock slots={slots} />}
      <View
        style={[
          styles.footFirst,
          (isWide || fullScreen) && { paddingBottom: insets.bottom },
          onPaper && { backgroundColor: paper },
        ]}
      >
        {bar}
        <View role="main" style={styles.fill}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footFirst: { flex: 1, flexDirection: 'column-reverse' },
});
