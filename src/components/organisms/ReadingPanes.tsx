import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Column, Row } from '../atoms/Flex';
import { usePageColumn } from './ScreenFrame';
import { SCROLLER } from './scrolling';

type Props = {
  /** Another text starts at its top. */
  textId: string;
  /** The list beside the text on a wide screen. It scrolls by itself. */
  index: React.ReactNode;
  controls: React.ReactNode;
  children: React.ReactNode;
};

/** One text of many, scrolling above controls that stay under the thumb, or beside them. */
export function ReadingPanes({ textId, index, controls, children }: Props) {
  const { isWide, isLow } = useTheme();
  const { paddingHorizontal, ...page } = usePageColumn();
  return (
    <Row grow gap="none" align="stretch" style={page}>
      {(isWide || isLow) && (
        <Column
          justify="center"
          style={[styles.side, isLow && styles.roomy, { marginStart: paddingHorizontal }]}
        >
          {isWide && index}
          {isLow && <Column style={styles.besideText}>{controls}</Column>}
        </Column>
      )}
      <Column style={styles.reading}>
        <ScrollView
          key={textId}
          {...SCROLLER}
          contentContainerStyle={[styles.text, { paddingHorizontal }]}
        >
          {children}
        </ScrollView>
        {!isLow && <Column style={[styles.controls, { paddingHorizontal }]}>{controls}</Column>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { flex: 2 },
  roomy: { minWidth: 296 },
  besideText: { paddingVertical: SPACE.sm },
  reading: { flex: 3 },
  text: { paddingVertical: SPACE.lg },
  controls: { paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
});
