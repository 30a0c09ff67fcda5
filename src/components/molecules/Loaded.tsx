import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import type { Read } from '../../hooks/joinReads';
import { useLocale } from '../../hooks/useLocale';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useSurface } from '../../theme/useTheme';
import { Column } from '../atoms/Flex';
import { EmptyState } from './EmptyState';

const BAR_WIDTHS = ['100%', '85%', '55%'] as const;

export function LoadingBars() {
  const { t } = useLocale();
  const { background } = useSurface(useSurface().inset);
  return (
    <Column
      gap="md"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      testID="loading"
    >
      {BAR_WIDTHS.map(width => (
        <View
          key={width}
          style={{
            width,
            height: SPACE.xl,
            borderRadius: RADIUS.pill,
            backgroundColor: background,
          }}
        />
      ))}
    </Column>
  );
}

type Props<T> = {
  query: Read<T>;
  children: (data: T) => React.ReactNode;
};

/** The loading and error states of a read, and its result once there is one. */
export function Loaded<T>({ query, children }: Props<T>) {
  const { t } = useLocale();
  if (!query.isError) return query.data === undefined ? <LoadingBars /> : children(query.data);
  return (
    <EmptyState
      testID="load-failed"
      icon={TriangleAlert}
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
      action={{ title: t('common.retry'), onPress: query.refetch }}
    />
  );
}
