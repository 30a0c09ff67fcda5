import { useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column, Row } from '../../components/atoms/Flex';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Touch } from '../../components/atoms/Touch';
import { ListRow } from '../../components/molecules/ListRow';
import { Loaded } from '../../components/molecules/Loaded';
import { ReorderButtons } from '../../components/molecules/ReorderButtons';
import { activityKey } from '../../features/wird/wird';
import { useLocale } from '../../hooks/useLocale';
import { useWriteToday } from '../../hooks/useWird';
import { wirdStatus } from '../../i18n/labels/wirdStatus';
import {
  addToWird,
  markActivity,
  moveWirdItem,
  removeFromWird,
  type Wird,
} from '../../services/records/wirdRecords';
import { openPath } from '../../store/navigator';
import { showToast } from '../../store/toastStore';
import { ACTIVITY_ICONS } from '../../theme/activityIcons';
import { SPACE } from '../../theme/metrics';
import { TickMark } from './TickMark';
import { useActivities } from './useActivities';

export function WirdList({ items }: Pick<Wird, 'items'>) {
  const { t } = useLocale();
  const write = useWriteToday();
  const activities = useActivities();
  const [isReordering, setReordering] = useState(false);
  const status = wirdStatus(t, items);

  function rowOf({ isDone, ...item }: Wird['items'][number], index: number) {
    const named = activities.data?.find(activity => activityKey(activity) === activityKey(item));
    const name = named?.title ?? t('dhikr.wird.unavailable');

    async function remove() {
      if (!(await write((records, today) => removeFromWird(records, today, item)))) return;
      showToast(t('dhikr.wird.removed', { name }), () =>
        write((records, today) => addToWird(records, today, [item])),
      );
    }
    const actions = isReordering ? (
      <ReorderButtons
        name={name}
        index={index}
        length={items.length}
        onMove={by => write(records => moveWirdItem(records, item.id, by))}
        onRemove={remove}
      />
    ) : (
      <Touch
        role="checkbox"
        aria-checked={isDone}
        label={name}
        onPress={() => write((records, today) => markActivity(records, today, item, !isDone))}
        style={{ padding: SPACE.md }}
      >
        <TickMark isTicked={isDone} />
      </Touch>
    );
    return (
      <ListRow
        key={item.id}
        testID="wird-item"
        tone={isDone ? 'panel' : 'card'}
        icon={isReordering ? undefined : ACTIVITY_ICONS[item.type]}
        title={name}
        hint={named?.hint}
        onPress={named && (() => openPath(named.path))}
        actions={actions}
      />
    );
  }

  return (
    <Column gap="md">
      <Row wrap justify="space-between">
        <AppText variant="subtitle" ink="heading" role="heading" aria-level={2}>
          {status.text}
        </AppText>
        <Button
          compact
          kind={isReordering ? 'primary' : 'soft'}
          title={t(isReordering ? 'common.done' : 'dhikr.wird.reorder')}
          onPress={() => setReordering(!isReordering)}
        />
      </Row>
      <ProgressBar fraction={status.fraction} label={t('dhikr.wird.progress')} />
      <Loaded query={activities}>{() => items.map(rowOf)}</Loaded>
    </Column>
  );
}
