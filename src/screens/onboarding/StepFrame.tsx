import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/atoms/AppText';
import { Column, Row } from '../../components/atoms/Flex';
import { BackButton } from '../../components/molecules/BackButton';
import { usePageColumn } from '../../components/organisms/ScreenFrame';
import { SCROLLER } from '../../components/organisms/scrolling';
import { useLocale } from '../../hooks/useLocale';
import { SPACE, TARGET, WIDTH } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { StepDots } from './StepDots';
import { StepPicture, type Emblem } from './StepPicture';

type Props = {
  step: number;
  emblem: Emblem;
  /** Gives a phone's whole screen to the content, without the picture. */
  isDense?: boolean;
  title: string;
  accent: string;
  message?: string;
  onBack?: () => void;
  /** Stands at the end of the top bar. */
  aside?: React.ReactNode;
  footer?: React.ReactNode;
  children?: React.ReactNode;
};

/** One page of the set-up: its picture above the words on a phone, and beside them when wide. */
export function StepFrame({
  step,
  emblem,
  isDense,
  title,
  accent,
  message,
  onBack,
  aside,
  footer,
  children,
}: Props) {
  const { t } = useLocale();
  const { isWide, isCramped } = useTheme();
  const column = [usePageColumn(), { maxWidth: WIDTH.sheet }];
  const isFooterFixed = !isWide && !isCramped;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView role="main" style={styles.page}>
        {isWide && <StepPicture emblem={emblem} style={styles.beside} />}
        <Column grow>
          <Row style={[column, styles.bar]}>
            <Row grow>
              {onBack ? (
                <BackButton onPress={onBack} />
              ) : (
                <AppText variant="section" ink="heading">
                  {t('common.appName')}
                </AppText>
              )}
            </Row>
            <StepDots step={step} />
            <Row grow={!isCramped} justify="flex-end">
              {aside}
            </Row>
          </Row>
          <ScrollView
            {...SCROLLER}
            contentContainerStyle={[column, styles.content, isWide && !!footer && styles.centred]}
          >
            {!isWide && !isDense && <StepPicture emblem={emblem} style={styles.above} />}
            <Column gap="sm">
              <AppText variant="title" ink="heading" align="center" role="heading">
                {title}
                <AppText variant="title" ink="accent">{` ${accent}`}</AppText>
              </AppText>
              {!!message && (
                <AppText ink="muted" align="center">
                  {message}
                </AppText>
              )}
            </Column>
            {children}
            {!isFooterFixed && footer}
          </ScrollView>
          {isFooterFixed && !!footer && <View style={[column, styles.footer]}>{footer}</View>}
        </Column>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, flexDirection: 'row' },
  bar: { minHeight: TARGET + SPACE.xl },
  beside: { flex: 1, margin: SPACE.xl, marginEnd: 0 },
  above: { flexGrow: 1, minHeight: 160 },
  content: { flexGrow: 1, gap: SPACE.xl, paddingBottom: SPACE.lg },
  centred: { justifyContent: 'center' },
  footer: { paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
});
