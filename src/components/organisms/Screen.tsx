import { ScrollView } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { ScreenHeader } from '../molecules/ScreenHeader';
import { ScreenFrame, usePageColumn, type FrameProps } from './ScreenFrame';
import { SCROLLER } from './scrolling';

type Props = FrameProps & {
  /** Stands above a tab's large title. */
  masthead?: React.ReactNode;
  scrollRef?: React.Ref<ScrollView>;
  children: React.ReactNode;
};

/** A scrolling page whose children stand one under another. */
export function Screen({ masthead, scrollRef, children, ...frame }: Props) {
  const column = usePageColumn(frame.narrow);
  const paddingTop = frame.isTabRoot && !masthead ? SPACE.xl : SPACE.sm;
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        {...SCROLLER}
        ref={scrollRef}
        contentContainerStyle={[column, { gap: SPACE.xl, paddingTop, paddingBottom: SPACE.xxl }]}
      >
        {masthead}
        {frame.isTabRoot && <ScreenHeader {...frame} />}
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
