import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Tags from 'lucide-react-native/icons/tags';
import { View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { Grid } from '../../components/molecules/Grid';
import { SearchField } from '../../components/molecules/SearchField';
import { ChoiceSheet } from '../../components/organisms/ChoiceSheet';
import { usePageColumn } from '../../components/organisms/ScreenFrame';
import type { DuaTopic } from '../../features/texts';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { useTheme } from '../../theme/useTheme';
import type { Deck } from './useDeck';

type Props = { deck: Deck; topics: DuaTopic[] };

export function DeckFilters({ deck: { filter, narrow }, topics }: Props) {
  const { t, language } = useLocale();
  const { isCramped } = useTheme();
  const sheet = useSheet();
  const options = [
    { value: '', label: t('dhikr.duas.allTopics') },
    ...topics.map(({ id, title }) => ({ value: id, label: title[language] })),
  ];

  const isOn = filter.onlyFavourites;
  const favourites = {
    role: 'switch',
    'aria-checked': isOn,
    label: t('dhikr.duas.favourites'),
    onPress: () => narrow({ onlyFavourites: !isOn }),
  } as const;

  return (
    <View style={usePageColumn()}>
      <Grid gap="sm">
        <SearchField
          label={t('dhikr.duas.search')}
          value={filter.query}
          onChangeText={query => narrow({ query })}
        />
        <Row wrap={!isCramped} gap="sm">
          <Button
            compact
            kind={filter.topic ? 'primary' : 'soft'}
            icon={Tags}
            title={options.find(({ value }) => value === filter.topic)!.label}
            onPress={sheet.show}
            style={{ flexShrink: 1 }}
          />
          {isCramped ? (
            <IconButton
              {...favourites}
              icon={Heart}
              filled={isOn}
              tone={isOn ? 'emerald' : 'soft'}
            />
          ) : (
            <Button
              {...favourites}
              compact
              kind={isOn ? 'primary' : 'soft'}
              icon={isOn ? Check : Heart}
              title={favourites.label}
            />
          )}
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
