import { createContext, use, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { framesOf, type SetLine, type Token } from '../../../features/mushaf';
import { useBox } from '../../../hooks/useBox';
import { useIsInFront } from '../../../hooks/useIsInFront';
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
  // A browser cannot scroll a covered screen.
  const isInFront = useIsInFront();
  const revealed = useRef({ top: 0, bottom: 0 });
  useEffect(() => {
    if (!reveal || !isInFront) return;
    const frames = framesOf(lines, covers);
    const last = frames.at(-1);
    if (!last) return;
    const [top, bottom] = [frames[0]!.top, last.top + last.height];
    if (top !== revealed.current.top || bottom !== revealed.current.bottom) reveal(top, bottom);
    revealed.current = { top, bottom };
  });
  return null;
}
