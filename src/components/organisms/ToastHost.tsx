import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { pageMark } from '../../services/pageMarks';
import { hideToast, useToast, type Toast } from '../../store/toastStore';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Card } from '../atoms/Card';

const SHOWN_MS = { plain: 3000, withUndo: 10_000, withScreenReader: 60_000 };

function ToastCard({ message, undo }: Toast) {
  const { t } = useLocale();
  const [isHeld, setHeld] = useState(false);
  const [kind, setKind] = useState<keyof typeof SHOWN_MS>(undo ? 'withUndo' : 'plain');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    // Swiping as far as Undo takes time. A browser cannot tell, and always answers yes.
    if (undo && Platform.OS !== 'web')
      void AccessibilityInfo.isScreenReaderEnabled().then(
        isOn => isOn && setKind('withScreenReader'),
      );
  }, [message, undo]);

  useEffect(() => {
    if (isHeld) return;
    const timer = setTimeout(hideToast, SHOWN_MS[kind]);
    return () => clearTimeout(timer);
  }, [isHeld, kind]);

  return (
    <Card tone="veil" padding="sm" style={styles.toast}>
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {undo && (
        <Button
          compact
          kind="gold"
          title={t('common.undo')}
          onPress={() => {
            hideToast();
            undo();
          }}
          onFocus={() => setHeld(true)}
          onBlur={() => setHeld(false)}
          {...pageMark('undo')}
        />
      )}
    </Card>
  );
}

export function ToastHost() {
  const { toast } = useToast();
  return (
    <View role="status" style={styles.place}>
      {toast && <ToastCard key={toast.id} {...toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    bottom: SPACE.xl,
    start: SPACE.lg,
    end: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    maxWidth: '100%',
  },
  message: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
