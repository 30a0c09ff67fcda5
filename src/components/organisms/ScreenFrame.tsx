import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, WIDTH } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Column } from '../atoms/Flex';
import { ScreenHeader, type HeaderProps } from '../molecules/ScreenHeader';

export type FrameProps = HeaderProps & {
  /** Keeps prose and forms to a reading width on a wide screen. */
  narrow?: boolean;
  /** Stays in view under the content, and above the keyboard. */
  footer?: React.ReactNode;
};

/** The centred column, with its gutters, that a screen's content stands in. */
export function usePageColumn(narrow = false) {
  const { isWide, isCramped } = useTheme();
  return {
    width: '100%',
    maxWidth: narrow ? WIDTH.reading : WIDTH.content,
    alignSelf: 'center',
    paddingHorizontal: isWide ? SPACE.xxl : isCramped ? SPACE.md : SPACE.lg + SPACE.xs,
  } as const;
}

/** A page with a header and a footer, for a screen that scrolls its content itself. */
export function ScreenFrame({
  narrow,
  footer,
  children,
  ...header
}: FrameProps & { children: React.ReactNode }) {
  const { top } = useSafeAreaInsets();
  const column = usePageColumn(narrow);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: top }}>
      {!header.isTabRoot && (
        <View style={column}>
          <ScreenHeader {...header} />
        </View>
      )}
      {children}
      {!!footer && (
        <Column gap="sm" style={[column, { paddingVertical: SPACE.lg }]}>
          {footer}
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}
