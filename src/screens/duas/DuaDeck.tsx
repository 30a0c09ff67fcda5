import Heart from 'lucide-react-native/icons/heart';
import { Keyboard, ScrollView } from 'react-native';
import { Column } from '../../components/atoms/Flex';
import { EmptyState } from '../../components/molecules/EmptyState';
import { NoMatches } from '../../components/molecules/NoMatches';
import { Pager } from '../../components/molecules/Pager';
import { ReadingPanes } from '../../components/organisms/ReadingPanes';
import { usePageColumn } from '../../components/organisms/ScreenFrame';
import { SCROLLER } from '../../components/organisms/scrolling';
import type { Dua, DuaCollection } from '../../features/texts';
import { useLocale } from '../../hooks/useLocale';
import { useSpoken } from '../../hooks/useSpoken';
import { useTheme } from '../../theme/useTheme';
import { DeckFilters } from './DeckFilters';
import { DeckIndex } from './DeckIndex';
import { DuaCard } from './DuaCard';
import { Swipeable } from './Swipeable';
import { useDeck } from './useDeck';

type Props = { collection: DuaCollection; favourites: string[] };

/** A phone shows the titles or the top card, and a wide screen both. */
export function DuaDeck({ collection, favourites }: Props) {
  const { t, language } = useLocale();
  const { isWide, isCramped, isLow } = useTheme();
  const column = usePageColumn();
  const deck = useDeck(collection, favourites);
  const dua = deck.cards[deck.at];
  const isAlone = deck.cards.length === 1;
  useSpoken(dua?.title[language]);

  function choose(chosen: Dua) {
    Keyboard.dismiss();
    deck.show(chosen);
  }
  const index = <DeckIndex deck={deck} onChoose={choose} />;
  const hasRoomForFilters = isWide || !(isCramped || isLow);
  const showsList = deck.isListed && !isWide;

  return (
    <>
      {(hasRoomForFilters || showsList || !dua) && (
        <DeckFilters deck={deck} topics={collection.topics} />
      )}
      {!dua && (
        <ScrollView {...SCROLLER} contentContainerStyle={column}>
          {deck.filter.onlyFavourites && favourites.length === 0 ? (
            <EmptyState
              icon={Heart}
              title={t('dhikr.duas.noFavourites')}
              message={t('dhikr.duas.howToFavourite')}
            />
          ) : (
            <NoMatches />
          )}
        </ScrollView>
      )}
      {dua && showsList && (
        <Column grow style={column}>
          {index}
        </Column>
      )}
      {dua && !showsList && (
        <ReadingPanes
          textId={dua.id}
          index={index}
          controls={
            <Pager
              title={t('dhikr.position', { at: deck.at + 1, total: deck.cards.length })}
              previous={{
                label: t('common.previous'),
                disabled: isAlone,
                onPress: () => deck.move(-1),
              }}
              next={{ label: t('common.next'), disabled: isAlone, onPress: () => deck.move(1) }}
            />
          }
        >
          <Swipeable enabled={!isAlone} onSwipe={deck.move}>
            <DuaCard
              dua={dua}
              topic={collection.topics.find(({ id }) => id === dua.topic)}
              isDaily={dua === deck.daily}
              isFavourite={favourites.includes(dua.id)}
              onFavourite={() => deck.toggleFavourite(dua)}
            />
          </Swipeable>
        </ReadingPanes>
      )}
    </>
  );
}
