import { PixelRatio, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Directed } from '../../components/atoms/Directed';
import { CARD_WIDTH, PICTURE_WIDTH, type Drawing, type TextLine } from '../../features/cards';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Figures } from './Figures';

/** A line's box, in ems. Phones clip ink at its edges, so it is far taller than its neighbours' pitch. */
const LINE_BOX = 3;

function Line({ line, scale }: { line: TextLine; scale: number }) {
  const fontSize = line.size * scale;
  const lineHeight = fontSize * LINE_BOX;
  const top = line.middle * scale - lineHeight / 2;
  return (
    <AppText
      language={line.language}
      align="center"
      testID="card-line"
      style={[styles.line, { top, fontSize, lineHeight, fontFamily: line.font, color: line.color }]}
    >
      {line.text}
    </AppText>
  );
}

type Props = { drawing: Drawing; label: string; width: number; fullSize: React.Ref<View> };

/** The card is laid out with as many pixels as its picture has, and only shown smaller. */
export function CardPreview({ drawing, label, width, fullSize }: Props) {
  const { shadows } = useTheme();
  const scale = PICTURE_WIDTH / PixelRatio.get() / CARD_WIDTH;
  const full = { width: CARD_WIDTH * scale, height: drawing.height * scale };
  const height = (width * drawing.height) / CARD_WIDTH;
  const shrunk = {
    left: (width - full.width) / 2,
    top: (height - full.height) / 2,
    transform: [{ scale: width / full.width }],
  };

  return (
    <Directed
      language="en"
      accessible
      role="img"
      aria-label={label}
      testID="card"
      style={[styles.frame, { width, height, boxShadow: shadows.hero }]}
    >
      <View aria-hidden style={[styles.shrunk, full, shrunk]}>
        <View ref={fullSize} collapsable={false} style={full}>
          <Figures figures={drawing.figures} height={drawing.height} />
          {drawing.lines.map((line, at) => (
            <Line key={at} line={line} scale={scale} />
          ))}
        </View>
      </View>
    </Directed>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADIUS.small, overflow: 'hidden' },
  shrunk: { position: 'absolute', pointerEvents: 'none' },
  line: { position: 'absolute', width: '100%' },
});
