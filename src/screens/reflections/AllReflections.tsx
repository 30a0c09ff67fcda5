import { StackActions, useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { IconButton } from '../../components/atoms/IconButton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Loaded } from '../../components/molecules/Loaded';
import { NoMatches } from '../../components/molecules/NoMatches';
import { SearchField } from '../../components/molecules/SearchField';
import { ListScreen } from '../../components/organisms/ListScreen';
import type { Reflection } from '../../features/reflections/reflection';
import type { ThemeGroup } from '../../features/reflections/themes';
import { useLocale } from '../../hooks/useLocale';
import { useSpoken } from '../../hooks/useSpoken';
import { readReflectionSearch, readThemeGroups } from '../../services/records/reflectionRecords';
import { openPath } from '../../store/navigator';
import { ReflectionCard } from './ReflectionCard';
import { ThemePreview } from './ThemeReflections';
import { useReflections } from './useReflections';

const writeOne = () => openPath('/reflections/write');

/** Every theme with its latest reflections, or, while something is typed, those that hold it. */
export function AllReflections() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(typed.trim());
  const query = useReflections(['all', !!sought], async records => ({
    groups: await readThemeGroups(records),
    search: sought ? await readReflectionSearch(records) : undefined,
  }));
  const { groups = [], search } = query.data ?? {};
  const found = useMemo(() => (sought ? search?.(sought) : undefined), [search, sought]);
  const count = !!found?.length && t('reflections.count', { count: found.length });
  useSpoken(count);
  const none = (
    <EmptyState
      icon={PenLine}
      title={t('reflections.none.title')}
      message={t('reflections.none.message')}
      action={{ title: t('reflections.write'), onPress: writeOne }}
    />
  );

  return (
    <ListScreen<Reflection | ThemeGroup>
      title={t('reflections.title')}
      caption={t('reflections.caption')}
      actions={
        groups.length > 0 && (
          <IconButton
            icon={Plus}
            tone="emerald"
            label={t('reflections.write')}
            onPress={writeOne}
          />
        )
      }
      items={query.isError ? [] : (found ?? groups)}
      keyOf={item => ('id' in item ? item.id : `#${item.key}`)}
      renderItem={item =>
        'id' in item ? (
          <ReflectionCard reflection={item} />
        ) : (
          <ThemePreview
            group={item}
            // Pushed, because opening this screen's own path would only change its parameters.
            onOpen={() =>
              navigation.isFocused() &&
              navigation.dispatch(StackActions.push('/reflections', { tag: item.key }))
            }
          />
        )
      }
      // A theme is two cards high, and makes a read of its own.
      firstRows={found ? undefined : 2}
      empty={<Loaded query={query}>{() => (groups.length > 0 ? <NoMatches /> : none)}</Loaded>}
    >
      {(groups.length > 0 || !!typed) && (
        <SearchField label={t('reflections.search')} value={typed} onChangeText={setTyped} />
      )}
      {!!count && (
        <AppText variant="label" ink="accent">
          {count}
        </AppText>
      )}
    </ListScreen>
  );
}
