import Flame from 'lucide-react-native/icons/flame';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useLocale } from '../../../hooks/useLocale';
import { useWird } from '../../../hooks/useWird';
import { wirdStatus } from '../../../i18n/labels/wirdStatus';
import { openPath } from '../../../store/navigator';
import { Row } from '../../atoms/Flex';
import { ProgressBar } from '../../atoms/ProgressBar';
import { Tag } from '../../atoms/Tag';
import { Tile } from '../../molecules/Tile';
import { BestStreak } from './BestStreak';

/** Today's wird and the streak, or an invitation to start one. */
export function WirdProgress() {
  const { t } = useLocale();
  const { data: wird, isError } = useWird();
  const status = wird && wirdStatus(t, wird.items);
  return (
    <Tile
      testID="wird-progress"
      icon={ListChecks}
      title={t('dhikr.wird.title')}
      hint={status?.text ?? t(isError ? 'common.loadFailed.title' : 'common.loading')}
      badge={
        wird && (
          <Row grow wrap gap="xs" justify="flex-end">
            {wird.streak > 0 && (
              <Tag tone="gold" icon={Flame} text={t('dhikr.wird.streak', { count: wird.streak })} />
            )}
            {wird.best > wird.streak && <BestStreak days={wird.best} />}
          </Row>
        )
      }
      onPress={() => openPath('/wird')}
    >
      {status && wird.items.length > 0 && (
        <ProgressBar fraction={status.fraction} label={t('dhikr.wird.progress')} />
      )}
    </Tile>
  );
}
