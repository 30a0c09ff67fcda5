import { useMemo, useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { HeroCard } from '../../components/molecules/HeroCard';
import { Loaded } from '../../components/molecules/Loaded';
import { NoMatches } from '../../components/molecules/NoMatches';
import { SearchField } from '../../components/molecules/SearchField';
import { SourceNote } from '../../components/organisms/dhikr/SourceNote';
import { TextSheet } from '../../components/organisms/dhikr/TextSheet';
import { ListScreen } from '../../components/organisms/ListScreen';
import { nameSearch } from '../../features/dhikr/textSearch';
import type { DivineName } from '../../features/texts';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { useDivineNames } from '../../hooks/useTexts';
import { NameFace } from './NameFace';

const COLUMNS = { phone: 2, wide: 4 };

export function NamesScreen() {
  const { t, language } = useLocale();
  const list = useDivineNames();
  const search = useMemo(() => nameSearch(list.data?.names ?? []), [list.data]);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<DivineName>();
  const sheet = useSheet();

  function open(name: DivineName) {
    setChosen(name);
    sheet.show();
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
          sheet={sheet}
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
