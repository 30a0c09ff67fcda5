import { useMemo, useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Segmented } from '../../components/molecules/Choices';
import { ListRow } from '../../components/molecules/ListRow';
import { Loaded } from '../../components/molecules/Loaded';
import { NoMatches } from '../../components/molecules/NoMatches';
import { SearchField } from '../../components/molecules/SearchField';
import { ListScreen } from '../../components/organisms/ListScreen';
import { duaSearch } from '../../features/dhikr/textSearch';
import { findSurahs } from '../../features/search/findSurahs';
import { WIRD_ITEM_TYPES } from '../../features/texts';
import { activityKey, isAmong, type Activity } from '../../features/wird/wird';
import { joinReads } from '../../hooks/joinReads';
import { useLocale } from '../../hooks/useLocale';
import { useDuas } from '../../hooks/useTexts';
import { useWird, useWriteToday } from '../../hooks/useWird';
import { addToWird, removeFromWird } from '../../services/records/wirdRecords';
import { goBack } from '../../store/navigator';
import { TickMark } from './TickMark';
import { useActivities, type NamedActivity } from './useActivities';

export function AddToWirdScreen() {
  const { t } = useLocale();
  const write = useWriteToday();
  const wird = useWird();
  const activities = useActivities();
  const [kind, setKind] = useState<Activity['type']>('adhkar');
  const [query, setQuery] = useState('');
  const duas = useDuas().data;
  const findDuas = useMemo(() => duaSearch(duas ?? { duas: [], topics: [] }), [duas]);
  const held = wird.data?.items;

  function offered(): NamedActivity[] {
    const ofKind = activities.data?.filter(({ type }) => type === kind) ?? [];
    if (query === '') return ofKind;
    const found =
      kind === 'surah'
        ? findSurahs(query).map(({ number }) => String(number))
        : findDuas(query).map(({ id }) => id);
    return found.flatMap(id => ofKind.filter(({ refId }) => refId === id));
  }
  function rowOf({ type, refId, title, hint }: NamedActivity) {
    const activity = { type, refId };
    const isHeld = isAmong(held ?? [], activity);
    const toggle = () =>
      write((records, today) =>
        isHeld ? removeFromWird(records, today, activity) : addToWird(records, today, [activity]),
      );
    return (
      <ListRow
        role="checkbox"
        aria-checked={isHeld}
        tone="card"
        title={title}
        hint={hint}
        trailing={<TickMark isTicked={isHeld} />}
        onPress={toggle}
      />
    );
  }
  function showKind(chosen: Activity['type']) {
    setKind(chosen);
    setQuery('');
  }

  return (
    <ListScreen
      title={t('dhikr.wird.add')}
      caption={
        held && t('dhikr.wird.holds', { items: t('dhikr.wird.items', { count: held.length }) })
      }
      items={held ? offered() : []}
      keyOf={activityKey}
      renderItem={rowOf}
      empty={
        <Loaded query={joinReads([wird, activities], held && activities.data)}>
          {() => <NoMatches />}
        </Loaded>
      }
      footer={<Button title={t('common.done')} onPress={goBack} />}
    >
      <Segmented
        label={t('dhikr.wird.kind')}
        options={WIRD_ITEM_TYPES.map(value => ({ value, label: t(`dhikr.wird.kinds.${value}`) }))}
        value={kind}
        onChange={showKind}
      />
      {(kind === 'surah' || kind === 'dua') && (
        <SearchField
          label={t(kind === 'dua' ? 'dhikr.duas.search' : 'reader.findSurah')}
          value={query}
          onChangeText={setQuery}
        />
      )}
    </ListScreen>
  );
}
