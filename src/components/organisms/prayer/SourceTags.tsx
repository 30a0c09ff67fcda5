import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { DayTimes } from '../../../features/prayer';
import { useLocale } from '../../../hooks/useLocale';
import { useRefinement } from '../../../store/refinementStore';
import { AppText } from '../../atoms/AppText';
import { Row } from '../../atoms/Flex';
import { Tag } from '../../atoms/Tag';

const ICONS = { device: Smartphone, online: CloudCheck, mosque: MoonStar };

/** Where the days' times come from, and whether the online service failed to answer. */
export function SourceTags({ days, testID }: { days: DayTimes[]; testID?: string }) {
  const { t } = useLocale();
  const isOffline = useRefinement(({ status }) => status === 'offline');
  const sources = [...new Set(days.map(({ source }) => source))];
  return (
    <Row gap="sm" wrap justify="center">
      <AppText variant="caption" ink="muted">
        {t('prayer.source')}
      </AppText>
      {sources.map(source => (
        <Tag
          key={source}
          testID={testID}
          icon={ICONS[source]}
          text={t(`prayer.sources.${source}`)}
        />
      ))}
      {isOffline && <Tag tone="gold" icon={CloudOff} text={t('common.offline')} />}
    </Row>
  );
}
