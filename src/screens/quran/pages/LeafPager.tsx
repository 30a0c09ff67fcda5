import { startTransition, useEffect, useLayoutEffect, useRef, useState } from 'react';
import {
  Platform,
  ScrollView,
  View,
  type NativeScrollEvent,
  type PointerEvent,
} from 'react-native';
import { FLOW } from '../../../components/atoms/direction';
import { SCROLLER } from '../../../components/organisms/scrolling';
import { clamp, range } from '../../../utils/numbers';

type Props = {
  count: number;
  /** From 1, which is the rightmost. */
  current: number;
  onTurn: (leaf: number) => void;
  width: number;
  height: number;
  children: (leaf: number) => React.ReactNode;
};

/** Leaves kept drawn on each side, so that a swipe has nothing to do but move. */
const KEPT = 2;

const keptAround = (current: number, leaves: number[]) =>
  leaves.filter(leaf => Math.abs(leaf - current) <= KEPT);

/** Empty places beyond those, which a quick run of swipes can stop at. */
const SPARE = 2;

/** The leaf in view is drawn at once, and its neighbours one by one at this interval. */
const DRAW_AHEAD_MS = 60;

const LEAST_MOUSE_DRAG = 48;

/** Without this, a browser lets a brisk swipe fly past several leaves. */
const ONE_AT_A_TIME = Platform.select({
  web: { scrollSnapAlign: 'start', scrollSnapStop: 'always' },
});

/** In a browser `Directed` renders every view in it again whenever it renders, here five pages. */
const LEFT_TO_RIGHT = Platform.select<object>({
  web: { writingDirection: FLOW.en.direction },
  default: FLOW.en.style,
});

/** Leaves that turn from right to left in both languages. */
export function LeafPager({ count, current, onTurn, width, height, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const swipedTo = useRef<number>(null);
  const alignedTo = useRef(0);
  const grabbedAt = useRef<number>(null);
  const offset = (count - current) * width;
  const [contentOffset] = useState({ x: offset, y: 0 });
  const [drawn, setDrawn] = useState([current]);
  if (!drawn.includes(current)) setDrawn(last => [...keptAround(current, last), current]);

  const within = (reach: number) =>
    range(Math.max(1, current - reach), Math.min(count, current + reach)).reverse();
  const distance = (leaf: number) => Math.abs(leaf - current);
  const places = within(KEPT + SPARE);
  const nextToDraw = within(KEPT)
    .sort((a, b) => distance(a) - distance(b))
    .find(leaf => !drawn.includes(leaf));

  useEffect(() => {
    if (!nextToDraw) return;
    const timer = setTimeout(
      () => startTransition(() => setDrawn(last => [...keptAround(current, last), nextToDraw])),
      DRAW_AHEAD_MS,
    );
    return () => clearTimeout(timer);
  }, [current, nextToDraw]);

  useLayoutEffect(() => {
    if (swipedTo.current !== offset) scroller.current?.scrollTo({ x: offset, animated: false });
    swipedTo.current = null;
  }, [offset]);

  // Browsers report a size after every turn as well, and a scroll then would undo the next swipe.
  function realign(contentWidth: number) {
    if (contentWidth === alignedTo.current) return;
    alignedTo.current = contentWidth;
    scroller.current?.scrollTo({ x: offset, animated: false });
  }

  function notice({ contentOffset: { x }, layoutMeasurement }: NativeScrollEvent) {
    const nearest = clamp(count - Math.round(x / width), 1, count);
    const rest = (count - nearest) * width;
    const hasArrived = Math.abs(x - rest) < 2 || distance(nearest) > 1;
    if (nearest === current || !hasArrived || !places.includes(nearest)) return;
    const isResizing = Math.abs(layoutMeasurement.width - width) > 1;
    if (isResizing) return;
    swipedTo.current = rest;
    onTurn(nearest);
  }

  // Browsers scroll for a finger or a wheel, but not for a mouse that drags.
  function grab({ nativeEvent: { pointerType, pageX } }: PointerEvent) {
    grabbedAt.current = pointerType === 'mouse' ? pageX : null;
  }
  function release({ nativeEvent: { pageX } }: PointerEvent) {
    const dragged = pageX - (grabbedAt.current ?? pageX);
    grabbedAt.current = null;
    if (Math.abs(dragged) >= LEAST_MOUSE_DRAG)
      onTurn(clamp(current + Math.sign(dragged), 1, count));
  }

  return (
    <View
      onPointerDown={grab}
      onPointerUp={release}
      style={{ position: 'absolute', width, height, ...LEFT_TO_RIGHT }}
    >
      <ScrollView
        {...SCROLLER}
        ref={scroller}
        testID="pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        contentOffset={contentOffset}
        contentContainerStyle={{ width: count * width, paddingLeft: (count - places[0]!) * width }}
        onContentSizeChange={realign}
        onScroll={event => notice(event.nativeEvent)}
      >
        {places.map(leaf => (
          <View
            key={leaf}
            {...(leaf !== current && { 'aria-hidden': true, inert: true })}
            collapsable={false}
            style={{ width, height, ...ONE_AT_A_TIME }}
          >
            {drawn.includes(leaf) && children(leaf)}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
