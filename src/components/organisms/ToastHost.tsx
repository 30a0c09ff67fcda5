import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { hideToast, useToast } from '../../store/toastStore';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Card } from '../atoms/Card';

const SHOWN_MS = 3000;
const SHOWN_WITH_UNDO_MS = 10_000;

export function ToastHost() {
  const { toast } = useToast();
  const { t } = useLocale();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function undo() {
    hideToast();
    toast?.undo?.();
  }
  return (
    <View role="status" style={styles.place}>
      {toast && (
        <Card tone="veil" padding="sm" style={styles.toast}>
          <AppText variant="label" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.undo && <Button compact kind="gold" title={t('common.undo')} onPress={undo} />}
        </Card>
      )}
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
