import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useId } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useDialogs } from '../../store/dialogStore';
import { SPACE, WIDTH } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Card } from '../atoms/Card';
import { Directed } from '../atoms/Directed';
import { Disc } from '../atoms/Disc';
import { Row } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';
import { SCROLLER } from './scrolling';

/** Shows what `inform` and `askToConfirm` ask for, one at a time. */
export function DialogHost() {
  const dialog = useDialogs(({ waiting, openSheets }) => (openSheets ? undefined : waiting[0]));
  const { t, language } = useLocale();
  const { scrim, isCramped } = useTheme();
  const messageId = useId();
  if (!dialog) return null;

  const { title, message, action, answer, tone = 'info' } = dialog;
  const isDanger = tone === 'danger';
  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={title}
      aria-describedby={messageId}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => answer(false)}
    >
      {/* The scroller takes the focus first, so that a second Enter confirms nothing. */}
      <ScrollView
        {...SCROLLER}
        style={{ backgroundColor: scrim }}
        contentContainerStyle={[styles.centre, isCramped && styles.tight]}
      >
        <Directed language={language} style={styles.box}>
          <Card radius="hero">
            {!isCramped && (
              <Row justify="center">
                <Disc size={80} tone={isDanger ? 'danger' : 'gold'}>
                  <Icon
                    icon={{ info: Info, success: Check, danger: TriangleAlert }[tone]}
                    size={34}
                  />
                </Disc>
              </Row>
            )}
            <AppText variant="section" ink="heading" align="center" role="heading" aria-level={2}>
              {title}
            </AppText>
            <AppText ink="muted" align="center" id={messageId}>
              {message}
            </AppText>
            <Button
              kind={action && isDanger ? 'danger' : 'primary'}
              title={action ?? t('common.ok')}
              onPress={() => answer(true)}
            />
            {!!action && (
              <Button kind="plain" title={t('common.cancel')} onPress={() => answer(false)} />
            )}
          </Card>
        </Directed>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  tight: { padding: SPACE.md },
  box: { width: '100%', maxWidth: WIDTH.dialog },
});
