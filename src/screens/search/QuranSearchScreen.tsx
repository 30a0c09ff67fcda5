import { useDeferredValue, useMemo, useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Segmented } from '../../components/molecules/Choices';
import { Grid } from '../../components/molecules/Grid';
import { Loaded } from '../../components/molecules/Loaded';
import { NoMatches } from '../../components/molecules/NoMatches';
import { Notice } from '../../components/molecules/Notice';
import { SearchField } from '../../components/molecules/SearchField';
import { ListScreen } from '../../components/organisms/ListScreen';
import { LONGEST_QUERY } from '../../features/search/hits';
import { useLocale } from '../../hooks/useLocale';
import { useSpoken } from '../../hooks/useSpoken';
import { HitCard } from './HitCard';
import { describePlace, PlaceRow, useOpenPlace } from './PlaceRow';
import { SearchExamples } from './SearchExamples';
import { useLinkedQuery } from './useLinkedQuery';
import { useSearch } from './useSearch';

export function QuranSearchScreen() {
  const locale = useLocale();
  const { t, format } = locale;
  const openPlace = useOpenPlace();
  const [typed, setTyped] = useLinkedQuery();
  const query = useDeferredValue(typed);
  const { kind, places, miss, hits, engine } = useSearch(query);
  const [widenedQuery, setWidenedQuery] = useState<string>();
  const hasBoth = !!hits?.together.length && hits.apart.length > 0;
  const isWidened = !hasBoth || widenedQuery === query;
  const verses = useMemo(
    () => hits?.together.concat(isWidened ? hits.apart : []) ?? [],
    [hits, isWidened],
  );

  const count =
    verses.length > 0 &&
    t('common.verses', { count: verses.length }) +
      (hits?.isApproximate ? t('search.approximate') : '');
  const missed =
    miss &&
    t(`search.miss.${miss.kind}`, {
      first: 1,
      last: miss.last,
      name: miss.kind === 'verse' && format.surah(miss.surah),
    });
  useSpoken(
    format.facts(missed, ...places.map(place => describePlace(locale, place).title), count),
  );

  function whenEmpty() {
    if (kind === 'words')
      return <Loaded query={engine}>{() => places.length === 0 && <NoMatches />}</Loaded>;
    return kind === 'unfinished' && places.length === 0 ? (
      <SearchExamples onChoose={setTyped} />
    ) : null;
  }
  return (
    <ListScreen
      title={t('search.title')}
      items={verses}
      keyOf={String}
      renderItem={index => <HitCard hits={hits!} index={index} />}
      empty={whenEmpty()}
    >
      <SearchField
        label={t('search.title')}
        placeholder={t('search.placeholder')}
        autoFocus={typed === ''}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() =>
          query === typed && places.length === 1 && verses.length === 0 && openPlace(places[0]!)
        }
        error={
          kind === 'refused' ? t('search.tooLong', { most: format.grouped(LONGEST_QUERY) }) : null
        }
      />
      {!!missed && <Notice message={missed} />}
      {places.length > 0 && (
        <Grid>
          {places.map((place, at) => (
            <PlaceRow key={at} place={place} />
          ))}
        </Grid>
      )}
      {hasBoth && (
        <Segmented
          label={t('search.matching')}
          options={[
            { value: false, label: t('search.asPhrase') },
            { value: true, label: t('search.anyOrder') },
          ]}
          value={isWidened}
          onChange={widen => setWidenedQuery(widen ? query : undefined)}
        />
      )}
      {!!count && (
        <AppText variant="label" ink="accent" testID="search-count">
          {count}
        </AppText>
      )}
    </ListScreen>
  );
}
