import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { SPACE } from '../../theme/metrics';
import { EmptyState } from '../molecules/EmptyState';

export type FaultKind = 'crashed' | 'storageFailed' | 'storageBusy' | 'storageNewer';

type Props = { kind: FaultKind; onRetry: () => unknown; children?: React.ReactNode };

/** Fills the screen when the app, or one screen of it, cannot go on. */
export function Fault({ kind, onRetry, children }: Props) {
  const { t } = useLocale();
  return (
    <ScrollView
      role="alert"
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: SPACE.xl }}
    >
      <EmptyState
        testID="fault"
        icon={TriangleAlert}
        title={t(`common.${kind}.title`)}
        message={t(`common.${kind}.message`)}
        action={{ title: t('common.retry'), onPress: onRetry }}
      />
      {children}
    </ScrollView>
  );
}
