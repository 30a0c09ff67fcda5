import { memo, useCallback, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SCROLLER } from '../../components/organisms/scrolling';
import { rowHeights } from '../../utils/rowHeights';

export type AnchoredListHandle = {
  isInView: (row: number) => boolean;
  /** Scrolls a part of a row to the top, unless it is in view already. */
  reveal: (row: number, part: { top: number; height: number }) => void;
};

type Props = {
  ref?: React.Ref<AnchoredListHandle>;
  /** A rough height for each row. */
  guesses: number[];
  initialRow: number;
  height: number;
  renderRow: (row: number) => React.ReactNode;
  onTopRow: (row: number) => void;
};

/** How far rows are drawn beyond the view, in views. */
const REACH = { above: 0.75, below: 1 };

/** A row with less than this still showing is no longer the top one. */
const SLIVER = 48;

const HOLD_PLACE = { minIndexForVisible: 0 };

type SlotProps = {
  row: number;
  /** The height to keep while the row is not drawn. */
  vacant?: number;
  minHeight?: number;
  renderRow?: Props['renderRow'];
  onMeasured: (row: number, height: number) => void;
};

const Slot = memo(function Slot({ row, vacant, minHeight, renderRow, onMeasured }: SlotProps) {
  return (
    <View collapsable={false} style={{ height: vacant }}>
      {renderRow && (
        <View
          style={{ minHeight }}
          onLayout={event => onMeasured(row, event.nativeEvent.layout.height)}
        >
          {renderRow(row)}
        </View>
      )}
    </View>
  );
});

/**
 * Rows of unknown heights that open on any one of them at once, which FlatList cannot do. Every row
 * has a slot, and only those near the view are filled. As the slots above take their true heights,
 * the platform's scroll anchoring holds the view still.
 */
export function AnchoredList({ ref, guesses, initialRow, height, renderRow, onTopRow }: Props) {
  const scroller = useRef<ScrollView>(null);
  const [heights] = useState(() => rowHeights(guesses));
  const [contentOffset] = useState({ x: 0, y: heights.topOf(initialRow) });
  const offset = useRef(contentOffset.y);
  const [first, setFirst] = useState(initialRow);
  const [last, setLast] = useState(heights.rowAt(contentOffset.y + height));

  const fill = useCallback(() => {
    const top = heights.rowAt(offset.current + SLIVER);
    // Anchoring needs a row of settled height to hold on to before those above it change.
    setFirst(heights.isMeasured(top) ? heights.rowAt(offset.current - height * REACH.above) : top);
    setLast(heights.rowAt(offset.current + height * (1 + REACH.below)));
    onTopRow(top);
  }, [heights, height, onTopRow]);

  const onMeasured = useCallback(
    (row: number, measured: number) => {
      // A browser measures a covered screen as empty.
      if (measured === 0) return;
      if (row < heights.rowAt(offset.current + 1)) offset.current += measured - heights.of(row);
      heights.measure(row, measured);
      fill();
    },
    [heights, fill],
  );

  useLayoutEffect(
    () => scroller.current?.scrollTo({ ...contentOffset, animated: false }),
    [contentOffset],
  );

  useImperativeHandle(ref, () => ({
    isInView: row =>
      row >= heights.rowAt(offset.current) && row <= heights.rowAt(offset.current + height),
    reveal(row, part) {
      const y = heights.topOf(row) + part.top;
      if (y >= offset.current && y + part.height <= offset.current + height) return;
      scroller.current?.scrollTo({ y, animated: false });
      offset.current = y;
    },
  }));

  return (
    <ScrollView
      {...SCROLLER}
      ref={scroller}
      testID="verses"
      contentOffset={contentOffset}
      maintainVisibleContentPosition={HOLD_PLACE}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        if (nativeEvent.layoutMeasurement.height === 0) return;
        offset.current = nativeEvent.contentOffset.y;
        fill();
      }}
    >
      {guesses.map((_, row) => (
        <Slot
          key={row}
          row={row}
          onMeasured={onMeasured}
          // The last row fills the view, so that any row can stand at the top.
          minHeight={row === guesses.length - 1 ? height : undefined}
          {...(row >= first && row <= last ? { renderRow } : { vacant: heights.of(row) })}
        />
      ))}
    </ScrollView>
  );
}
