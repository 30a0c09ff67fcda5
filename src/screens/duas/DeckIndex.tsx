import { FlatList } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { ListRow } from '../../components/molecules/ListRow';
import { SCROLLER } from '../../components/organisms/scrolling';
import { SourceNote } from '../../components/organisms/dhikr/SourceNote';
import type { Dua } from '../../features/texts';
import { useLocale } from '../../hooks/useLocale';
import { SPACE } from '../../theme/metrics';
import type { Deck } from './useDeck';

/** The deck as a list of titles. */
export function DeckIndex({ deck, onChoose }: { deck: Deck; onChoose: (dua: Dua) => void }) {
  const { language } = useLocale();
  return (
    <FlatList
      {...SCROLLER}
      data={deck.cards}
      windowSize={5}
      contentContainerStyle={{ paddingBottom: SPACE.lg }}
      renderItem={({ item: dua, index }) => (
        <ListRow
          testID="dua-row"
          tone={index === deck.at ? 'gold' : 'page'}
          title={dua.title[language]}
          onPress={() => onChoose(dua)}
        >
          {language === 'en' ? (
            <AppText variant="small" ink="muted" numberOfLines={1}>
              {dua.english}
            </AppText>
          ) : (
            <SourceNote sources={[dua.source]} />
          )}
        </ListRow>
      )}
    />
  );
}
