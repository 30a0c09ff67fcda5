import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Tags from 'lucide-react-native/icons/tags';
import { View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Flex';
import { Grid } from '../../components/molecules/Grid';
import { SearchField } from '../../components/molecules/SearchField';
import { ChoiceSheet } from '../../components/organisms/ChoiceSheet';
import { usePageColumn } from '../../components/organisms/ScreenFrame';
import type { DuaTopic } from '../../features/texts';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import type { Deck } from './useDeck';

type Props = { deck: Deck; topics: DuaTopic[] };

export function DeckFilters({ deck: { filter, narrow }, topics }: Props) {
  const { t, language } = useLocale();
  const sheet = useSheet();
  const options = [
    { value: '', label: t('dhikr.duas.allTopics') },
    ...topics.map(({ id, title }) => ({ value: id, label: title[language] })),
  ];

  return (
    <View style={usePageColumn()}>
      <Grid gap="sm">
        <SearchField
          label={t('dhikr.duas.search')}
          value={filter.query}
          onChangeText={query => narrow({ query })}
        />
        <Row wrap gap="sm">
          <Button
            compact
            kind={filter.topic ? 'primary' : 'soft'}
            icon={Tags}
            title={options.find(({ value }) => value === filter.topic)!.label}
            onPress={sheet.show}
          />
          <Button
            compact
            role="switch"
            aria-checked={filter.onlyFavourites}
            kind={filter.onlyFavourites ? 'primary' : 'soft'}
            icon={filter.onlyFavourites ? Check : Heart}
            title={t('dhikr.duas.favourites')}
            onPress={() => narrow({ onlyFavourites: !filter.onlyFavourites })}
          />
        </Row>
      </Grid>
      <ChoiceSheet
        sheet={sheet}
        label={t('dhikr.duas.topics')}
        options={options}
        value={filter.topic}
        onChange={topic => narrow({ topic })}
      />
    </View>
  );
}
