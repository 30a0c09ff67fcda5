import { useMemo, useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { HeroCard } from '../../components/molecules/HeroCard';
import { Loaded } from '../../components/molecules/Loaded';
import { NoMatches } from '../../components/molecules/NoMatches';
import { SearchField } from '../../components/molecules/SearchField';
import { ListScreen } from '../../components/organisms/ListScreen';
import { SourceNote } from '../../components/organisms/dhikr/SourceNote';
import { nameSearch } from '../../features/dhikr/textSearch';
import type { DivineName } from '../../features/texts';
import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { loadDivineNames } from '../../services/content/texts';
import { TextSheet } from '../../components/organisms/dhikr/TextSheet';
import { NameFace } from './NameFace';

const COLUMNS = { phone: 2, wide: 4 };

export function NamesScreen() {
  const { t, language } = useLocale();
  const list = useContent(['divineNames'], loadDivineNames);
  const search = useMemo(() => nameSearch(list.data?.names ?? []), [list.data]);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<DivineName>();
  const [isOpen, setOpen] = useState(false);

  function open(name: DivineName) {
    setChosen(name);
    setOpen(true);
  }
  return (
    <>
      <ListScreen
        title={t('worship.tools.names.title')}
        items={search(query)}
        columns={COLUMNS}
        keyOf={name => String(name.number)}
        renderItem={name => (
          <Card
            testID={`name-${name.number}`}
            padding="lg"
            onPress={() => open(name)}
            style={{ flexGrow: 1 }}
          >
            <NameFace name={name} />
          </Card>
        )}
        empty={<Loaded query={list}>{() => <NoMatches />}</Loaded>}
      >
        <SearchField label={t('dhikr.names.search')} value={query} onChangeText={setQuery} />
        {list.data && query === '' && (
          <HeroCard gap="sm">
            <AppText variant="small">{list.data.note[language]}</AppText>
            <SourceNote sources={[...list.data.evidence, list.data.source]} />
          </HeroCard>
        )}
      </ListScreen>
      {chosen && (
        <TextSheet
          open={isOpen}
          onClose={() => setOpen(false)}
          title={t('dhikr.names.one')}
          plainText={[
            chosen.arabic,
            ...(language === 'en' ? [chosen.transliteration] : []),
            chosen.meaning[language],
          ].join('\n')}
          cardPath={`/cards?name=${chosen.number}`}
        >
          <HeroCard padding="xxl">
            <NameFace name={chosen} />
          </HeroCard>
        </TextSheet>
      )}
    </>
  );
}
