import type { TrueSheet } from '@lodev09/react-native-true-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import type { SheetControls } from '../../hooks/useSheet';
import { useDialogs } from '../../store/dialogStore';
import { RADIUS, SPACE, WIDTH } from '../../theme/metrics';
import { ToneContext, useSurface, useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Directed } from '../atoms/Directed';
import { Column, Row } from '../atoms/Flex';
import { IconButton } from '../atoms/IconButton';
import { SCROLLER } from './scrolling';

type SheetProps = SheetControls['props'] & {
  title: string;
  caption?: string;
  children: React.ReactNode;
};

/** A bottom sheet. It steps aside for a dialog and then returns, so keep its state in the parent. */
export function Sheet({ open, onClosed, ...sheet }: SheetProps) {
  const isWanted = useDialogs(dialogs => open && dialogs.waiting.length === 0);
  const [isMounted, setMounted] = useState(false);
  if (isWanted && !isMounted) setMounted(true);

  function finish(byUser: boolean) {
    if (byUser) sheet.onClose();
    setMounted(false);
    if (byUser || !open) onClosed();
  }
  return isMounted && <PresentedSheet {...sheet} open={isWanted} onGone={finish} />;
}

function PresentedSheet({
  open,
  onClose,
  onGone,
  title,
  caption,
  children,
}: Omit<SheetProps, 'onClosed'> & { onGone: (byUser: boolean) => void }) {
  const { NativeSheet } = useServices();
  const { t, language } = useLocale();
  const tone = useTheme().scheme === 'dark' ? 'panel' : 'page';
  const { background } = useSurface(tone);
  const { height } = useWindowDimensions();
  const sheet = useRef<TrueSheet>(null);
  const scroller = useRef<ScrollView>(null);
  const isDismissing = useRef(false);
  const [isPresented, setPresented] = useState(false);

  useEffect(() => {
    const count = (by: number) =>
      useDialogs.setState(({ openSheets }) => ({ openSheets: openSheets + by }));
    count(1);
    return () => count(-1);
  }, []);

  useEffect(() => {
    if (open || !isPresented || isDismissing.current) return;
    isDismissing.current = true;
    void sheet.current?.dismiss();
  }, [open, isPresented]);

  return (
    <NativeSheet
      ref={sheet}
      detents={['auto']}
      initialDetentIndex={0}
      scrollableRef={scroller}
      backgroundColor={background}
      cornerRadius={RADIUS.sheet}
      maxContentHeight={Math.round(height * 0.88)}
      maxContentWidth={WIDTH.sheet}
      accessibilityOptions={{ paneTitle: title, grabberLabel: title }}
      onDidPresent={() => setPresented(true)}
      onDidDismiss={() => onGone(!isDismissing.current)}
    >
      <ScrollView {...SCROLLER} ref={scroller} nestedScrollEnabled>
        <ToneContext value={tone}>
          <Directed language={language} style={styles.content}>
            <Column>
              <Row>
                <AppText grow variant="section" ink="heading" role="heading" aria-level={2}>
                  {title}
                </AppText>
                <IconButton icon={X} tone="soft" label={t('common.close')} onPress={onClose} />
              </Row>
              {!!caption && (
                <AppText variant="small" ink="muted">
                  {caption}
                </AppText>
              )}
            </Column>
            {children}
          </Directed>
        </ToneContext>
      </ScrollView>
    </NativeSheet>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg + SPACE.xs, paddingVertical: SPACE.xl, gap: SPACE.lg },
});
