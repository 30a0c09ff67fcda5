import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column, Row } from '../../components/atoms/Flex';
import { Loaded } from '../../components/molecules/Loaded';
import { ListScreen } from '../../components/organisms/ListScreen';
import type { ThemeGroup } from '../../features/reflections/themes';
import { useGrowingLimit } from '../../hooks/useGrowingLimit';
import { useLocale } from '../../hooks/useLocale';
import { readInGroup, readThemeGroups } from '../../services/records/reflectionRecords';
import { SPACE, TARGET } from '../../theme/metrics';
import { REFLECTION_ROWS, ReflectionCard } from './ReflectionCard';
import { useReflections } from './useReflections';

const PREVIEWED = 2;

/** A theme's latest reflections, with a way to the rest. */
export function ThemePreview({ group, onOpen }: { group: ThemeGroup; onOpen: () => void }) {
  const { t } = useLocale();
  const { spellings, count } = group;
  const name = spellings[0] ?? t('reflections.noTheme');
  const query = useReflections(['latest', spellings], records =>
    readInGroup(records, group, PREVIEWED),
  );
  const seeAll = t('reflections.seeAll', { total: count });
  return (
    <Column gap="sm" style={{ paddingBottom: SPACE.sm }} testID="theme-group">
      <Row
        justify="space-between"
        wrap
        gap="xs"
        style={{ minHeight: TARGET, alignContent: 'center' }}
      >
        <AppText variant="section" ink="heading" language="auto" role="heading" aria-level={2}>
          {name}
        </AppText>
        {count > PREVIEWED && (
          <Button
            compact
            kind="soft"
            title={seeAll}
            label={`${seeAll}: ${name}`}
            onPress={onOpen}
          />
        )}
      </Row>
      <Loaded query={query}>
        {latest => latest.map(one => <ReflectionCard key={one.id} reflection={one} />)}
      </Loaded>
    </Column>
  );
}

export function ThemeReflections({ themeKey }: { themeKey: string }) {
  const { t } = useLocale();
  const { limit, growPast } = useGrowingLimit();
  const query = useReflections(['theme', themeKey, limit], async records => {
    const group = (await readThemeGroups(records)).find(({ key }) => key === themeKey);
    return { group, reflections: group ? await readInGroup(records, group, limit) : [] };
  });
  const { group, reflections = [] } = query.data ?? {};
  return (
    <ListScreen
      {...REFLECTION_ROWS}
      title={group?.spellings[0] ?? t(themeKey ? 'reflections.title' : 'reflections.noTheme')}
      caption={group && t('reflections.count', { count: group.count })}
      items={reflections}
      onEndReached={() => growPast(reflections.length)}
      empty={
        <Loaded query={query}>
          {() => <AppText ink="muted">{t('reflections.noneInTheme')}</AppText>}
        </Loaded>
      }
    />
  );
}
