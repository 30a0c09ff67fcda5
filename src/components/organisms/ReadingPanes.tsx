import { ScrollView, StyleSheet } from 'react-native';
import { Column, Row } from '../atoms/Flex';
import { usePageColumn } from './ScreenFrame';
import { SCROLLER } from './scrolling';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

type Props = {
  /** Another text starts at its top. */
  textId: string;
  /** The list beside the text on a wide screen. It scrolls by itself. */
  index: React.ReactNode;
  controls: React.ReactNode;
  children: React.ReactNode;
};

/** One text of many, scrolling above controls that stay under the thumb. */
export function ReadingPanes({ textId, index, controls, children }: Props) {
  const { isWide } = useTheme();
  const { paddingHorizontal, ...page } = usePageColumn();
  return (
    <Row grow gap="none" align="stretch" style={page}>
      {isWide && (
        <Column style={[styles.index, { paddingStart: paddingHorizontal }]}>{index}</Column>
      )}
      <Column style={styles.reading}>
        <ScrollView
          key={textId}
          {...SCROLLER}
          contentContainerStyle={[styles.text, { paddingHorizontal }]}
        >
          {children}
        </ScrollView>
        <Column style={[styles.controls, { paddingHorizontal }]}>{controls}</Column>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  index: { flex: 2, paddingTop: SPACE.lg },
  reading: { flex: 3 },
  text: { paddingVertical: SPACE.lg },
  controls: { paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
});
