import Unlink from 'lucide-react-native/icons/unlink';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { EmptyState } from '../molecules/EmptyState';
import { Screen } from './Screen';

/** The whole screen for a link that names nothing. `reason` says what would be valid. */
export function BadLink({ reason }: { reason?: string }) {
  const { t } = useLocale();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        testID="bad-link"
        icon={Unlink}
        title={t('common.badLink.title')}
        message={reason ?? t('common.badLink.message')}
        action={{ title: t('common.badLink.action'), onPress: () => openPath('/') }}
      />
    </Screen>
  );
}
