import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, WIDTH } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Column, Row } from '../atoms/Flex';
import { ScreenHeader, type HeaderProps } from '../molecules/ScreenHeader';

export type FrameProps = HeaderProps & {
  /** Keeps prose and forms to a reading width on a wide screen. */
  narrow?: boolean;
  /** Stays in view under the content, and above the keyboard. A low window has it in the header. */
  footer?: React.ReactNode;
};

type Props = FrameProps & {
  /** Tab would never get past the content, so it comes to the footer first. */
  isEndless?: boolean;
  children: React.ReactNode;
};

const FOOT_FIRST = { flex: 1, flexDirection: 'column-reverse' } as const;
const WIDE_FOOTER = { width: '100%', maxWidth: WIDTH.dialog, alignSelf: 'center' } as const;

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
export function ScreenFrame({ narrow, footer, isEndless, children, ...header }: Props) {
  const { top } = useSafeAreaInsets();
  const { isWide, isLow } = useTheme();
  const column = usePageColumn(narrow);
  const actions =
    isLow && footer ? (
      <Row>
        {header.actions}
        {footer}
      </Row>
    ) : (
      header.actions
    );
  const foot = !!footer && !isLow && (
    <View style={[column, { paddingVertical: SPACE.lg }]}>
      <Column gap="sm" style={isWide && WIDE_FOOTER}>
        {footer}
      </Column>
    </View>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: top }}>
      {!header.isTabRoot && (
        <View style={column}>
          <ScreenHeader {...header} actions={actions} />
        </View>
      )}
      {isEndless ? (
        <View style={FOOT_FIRST}>
          {foot}
          {children}
        </View>
      ) : (
        <>
          {children}
          {foot}
        </>
      )}
    </KeyboardAvoidingView>
  );
}
