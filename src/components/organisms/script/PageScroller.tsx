import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { framesOf, type SetLine, type Token } from '../../../features/mushaf';
import { useBox } from '../../../hooks/useBox';
import { SPACE } from '../../../theme/metrics';

type Reveal = (top: number, bottom: number) => void;

const RevealContext = createContext<Reveal | null>(null);

/** Scrolls a page that is taller than its room. `above` is the height of what precedes the page. */
export function PageScroller({ above = 0, ...rest }: ScrollViewProps & { above?: number }) {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const { height, onLayout } = useBox();

  const reveal: Reveal = (top, bottom) => {
    if (above + top >= offset.current && above + bottom <= offset.current + height) return;
    scroller.current?.scrollTo({ y: Math.max(0, above + top - SPACE.sm), animated: false });
  };

  return (
    <RevealContext value={height > 0 ? reveal : null}>
      <ScrollView
        {...rest}
        ref={scroller}
        nestedScrollEnabled
        scrollEventThrottle={16}
        onLayout={onLayout}
        onScroll={({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y)}
      />
    </RevealContext>
  );
}

type Props = { lines: SetLine[]; covers: (token: Token) => boolean };

/** Brings words into a `PageScroller`'s view, at first and whenever they move to other lines. */
export function ScrollToWords({ lines, covers }: Props) {
  const reveal = use(RevealContext);
  const frames = reveal ? framesOf(lines, covers) : [];
  const top = frames[0]?.top ?? 0;
  const bottom = Math.max(0, ...frames.map(frame => frame.top + frame.height));
  const scroll = useEffectEvent<Reveal>((...span) => reveal?.(...span));
  useEffect(() => {
    if (bottom > 0) scroll(top, bottom);
  }, [top, bottom]);
  return null;
}
