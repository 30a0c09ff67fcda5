import { Fragment, useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { inChunks } from '../../utils/lists';
import { Column } from '../atoms/Flex';
import { Grid } from '../molecules/Grid';
import { ScreenHeader } from '../molecules/ScreenHeader';
import { ScreenFrame, usePageColumn, type FrameProps } from './ScreenFrame';
import { SCROLLER } from './scrolling';

type Props<Item> = FrameProps & {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => React.ReactNode;
  /** Shown while there are no items: an empty, loading or error state. */
  empty: React.ReactElement | null;
  columns?: { phone: number; wide: number };
  /** How many rows the first frame draws: few, where a tall header fills the screen. */
  firstRows?: number;
  onEndReached?: () => void;
  /** For a list of radios. */
  role?: 'radiogroup';
  /** Stands above the items and scrolls with them. */
  children?: React.ReactNode;
};

/** A page for a list of any length. Only the rows near the screen are drawn. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  empty,
  columns = { phone: 1, wide: 2 },
  firstRows,
  onEndReached,
  role,
  children,
  ...frame
}: Props<Item>) {
  const { isWide } = useTheme();
  const column = usePageColumn(frame.narrow);
  const across = isWide ? columns.wide : columns.phone;
  const rows = useMemo(() => inChunks(items, across), [items, across]);

  return (
    <ScreenFrame {...frame} isEndless>
      <FlatList
        {...SCROLLER}
        role={role}
        aria-label={role && frame.title}
        data={rows}
        keyExtractor={row => row.map(keyOf).join()}
        renderItem={({ item: row }) => (
          <View style={{ paddingBottom: SPACE.md }}>
            <Grid {...columns}>
              {row.map(item => (
                <Fragment key={keyOf(item)}>{renderItem(item)}</Fragment>
              ))}
            </Grid>
          </View>
        )}
        initialNumToRender={firstRows}
        windowSize={5}
        onEndReached={onEndReached}
        ListHeaderComponent={
          <Column
            gap="lg"
            style={{ paddingTop: frame.isTabRoot ? SPACE.xl : SPACE.sm, paddingBottom: SPACE.lg }}
          >
            {frame.isTabRoot && <ScreenHeader {...frame} />}
            {children}
          </Column>
        }
        ListEmptyComponent={<View>{empty}</View>}
        contentContainerStyle={[column, { paddingBottom: SPACE.xl }]}
      />
    </ScreenFrame>
  );
}
