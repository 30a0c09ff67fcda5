import { useEffect, useRef, useState } from 'react';
import { FlatList, type ViewToken } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Column } from '../atoms/Flex';
import type { ListRowProps } from '../molecules/ListRow';
import { RadioRow } from '../molecules/RadioRow';
import { SCROLLER } from './scrolling';

type Props<Text> = {
  label: string;
  texts: readonly Text[];
  /** The index of the text that is being read. */
  current: number;
  rowOf: (text: Text, index: number) => ListRowProps;
  footer?: React.ReactElement;
};

const WHOLE_ROWS = { itemVisiblePercentThreshold: 100 };

/** The titles of many texts, which scroll to keep the one that is being read in view. */
export function TextIndex<Text extends { id: string }>(props: Props<Text>) {
  const { label, texts, current, rowOf, footer } = props;
  // Only a wide screen keeps the list beside the text that is chosen.
  const { isWide } = useTheme();
  const list = useRef<FlatList<Text>>(null);
  const inView = useRef<ViewToken[]>([]);
  const sought = useRef<number>(undefined);
  const [noteRows] = useState(() => ({ viewableItems }: { viewableItems: ViewToken[] }) => {
    inView.current = viewableItems;
    const index = sought.current;
    if (index === undefined || viewableItems.length === 0) return;
    sought.current = undefined;
    if (viewableItems.every(row => row.index !== index))
      list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });

  useEffect(() => {
    sought.current = current;
    noteRows({ viewableItems: inView.current });
  }, [current, noteRows]);

  return (
    <FlatList
      {...SCROLLER}
      tabIndex={undefined}
      ref={list}
      role="radiogroup"
      aria-label={label}
      data={texts}
      windowSize={5}
      viewabilityConfig={WHOLE_ROWS}
      onViewableItemsChanged={noteRows}
      // A far row has no measured place yet: go towards it, and seek it again from there.
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        sought.current = index;
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      }}
      onContentSizeChange={() => noteRows({ viewableItems: inView.current })}
      renderItem={({ item, index }) => (
        <Column style={{ paddingBottom: SPACE.sm }}>
          <RadioRow
            isChosen={index === current}
            waitsForPress={!isWide}
            trailing={null}
            {...rowOf(item, index)}
          />
        </Column>
      )}
      ListFooterComponent={footer}
      style={{ marginHorizontal: -SPACE.md }}
      contentContainerStyle={{ paddingHorizontal: SPACE.md, paddingVertical: SPACE.lg }}
    />
  );
}
