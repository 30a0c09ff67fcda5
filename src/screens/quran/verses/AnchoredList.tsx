import {
  memo,
  startTransition,
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
} from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { SCROLLER } from '../../../components/organisms/scrolling';
import { rowHeights } from '../../../utils/rowHeights';

type Part = { top: number; height: number };

export type AnchoredListHandle = {
  isInView: (row: number) => boolean;
  /** Whether all of a part of a row is in view. */
  shows: (row: number, part: Part) => boolean;
  /** Scrolls a part of a row to the top, unless it is in view already. */
  reveal: (row: number, part: Part) => void;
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

/** Scrolling a point past a row's top keeps the row before it from counting as in view. */
const NUDGE = 1;

const REST_MS = 200;

const IN_BROWSER = Platform.OS === 'web';

/** Phones hold the view still when a slot above changes. Browsers do not always, so there we do. */
const HOLD_PLACE = IN_BROWSER
  ? { style: { flex: 1, overflowAnchor: 'none' } }
  : { maintainVisibleContentPosition: { minIndexForVisible: 0 } };

type SlotProps = {
  row: number;
  /** Without it, the slot is as high as its row. */
  height?: number;
  minHeight?: number;
  renderRow?: Props['renderRow'];
  onMeasured: (row: number, height: number) => void;
};

const Slot = memo(function Slot({ row, height, minHeight, renderRow, onMeasured }: SlotProps) {
  return (
    <View collapsable={false} style={{ height, overflow: renderRow && 'hidden' }}>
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
 * has a slot, and only those near the view are filled. A slot above the view takes its row's true
 * height only together with a scroll by the difference.
 */
export function AnchoredList({ ref, guesses, initialRow, height, renderRow, onTopRow }: Props) {
  const scroller = useRef<ScrollView>(null);
  const [heights] = useState(() => rowHeights(guesses));
  const [contentOffset] = useState(() => ({ x: 0, y: heights.topOf(initialRow) + NUDGE }));
  const [span, setSpan] = useState(() => ({
    first: initialRow,
    top: initialRow,
    last: heights.rowAt(contentOffset.y + height),
  }));
  const place = useRef({ ...span, offset: contentOffset.y, owed: 0 }).current;
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [, resizeSlots] = useReducer((times: number) => times + 1, 0);
  const { first, top, last } = span;

  /** While the list moves, it renders only to draw a new row. The rest waits until it stops. */
  const fill = useCallback(() => {
    const wanted = {
      first: heights.rowAt(place.offset - height * REACH.above),
      top: heights.rowAt(place.offset + SLIVER),
      last: heights.rowAt(place.offset + height * (1 + REACH.below)),
    };
    function draw() {
      Object.assign(place, wanted);
      startTransition(() => setSpan(wanted));
    }
    if (wanted.first < place.first || wanted.last > place.last) draw();
    clearTimeout(resting.current);
    resting.current = setTimeout(() => {
      draw();
      onTopRow(wanted.top);
    }, REST_MS);
  }, [heights, place, height, onTopRow]);

  useEffect(() => () => clearTimeout(resting.current), []);

  const onMeasured = useCallback(
    (row: number, measured: number) => {
      // A browser measures a covered screen as empty.
      if (measured === 0) return;
      const shift = row < place.top ? measured - heights.of(row) : 0;
      const slide = row === place.top ? heights.slideAt(place.offset, row, measured) : 0;
      heights.measure(row, measured);
      place.offset += shift + slide;
      place.owed += shift;
      if (slide !== 0)
        scroller.current?.scrollTo({ y: place.offset - place.owed, animated: false });
      if (shift !== 0) resizeSlots();
      fill();
    },
    [heights, place, fill],
  );

  useLayoutEffect(
    () => scroller.current?.scrollTo({ ...contentOffset, animated: false }),
    [contentOffset],
  );

  useLayoutEffect(() => {
    if (IN_BROWSER && place.owed !== 0)
      scroller.current?.scrollTo({ y: place.offset, animated: false });
    place.owed = 0;
  });

  function shows(row: number, part: Part) {
    const y = heights.topOf(row) + part.top + NUDGE;
    return y >= place.offset && y + part.height <= place.offset + height;
  }

  useImperativeHandle(ref, () => ({
    shows,
    isInView: row =>
      row >= heights.rowAt(place.offset) && row <= heights.rowAt(place.offset + height),
    reveal(row, part) {
      if (shows(row, part)) return;
      place.offset = heights.topOf(row) + part.top + NUDGE;
      scroller.current?.scrollTo({ y: place.offset, animated: false });
      fill();
    },
  }));

  return (
    <ScrollView
      {...SCROLLER}
      {...HOLD_PLACE}
      ref={scroller}
      testID="verses"
      contentOffset={contentOffset}
      scrollEventThrottle={1}
      onScroll={({ nativeEvent }) => {
        if (nativeEvent.layoutMeasurement.height === 0) return;
        place.offset = nativeEvent.contentOffset.y + place.owed;
        fill();
      }}
    >
      {guesses.map((_, row) => (
        <Slot
          key={row}
          row={row}
          height={row < top || row > last ? heights.of(row) : undefined}
          // The last row fills the view, so that any row can stand at the top.
          minHeight={row === guesses.length - 1 ? height + NUDGE : undefined}
          renderRow={row >= first && row <= last ? renderRow : undefined}
          onMeasured={onMeasured}
        />
      ))}
    </ScrollView>
  );
}
