import { AppText } from '../../components/atoms/AppText';
import { SourceNote } from '../../components/organisms/dhikr/SourceNote';
import { TextIndex } from '../../components/organisms/TextIndex';
import type { Dua } from '../../features/texts';
import { useLocale } from '../../hooks/useLocale';
import type { Deck } from './useDeck';

/** The deck as a list of titles. */
export function DeckIndex({ deck, onChoose }: { deck: Deck; onChoose: (dua: Dua) => void }) {
  const { t, language } = useLocale();
  return (
    <TextIndex
      label={t('worship.tools.duas.title')}
      texts={deck.cards}
      current={deck.at}
      rowOf={dua => ({
        testID: 'dua-row',
        title: dua.title[language],
        onPress: () => onChoose(dua),
        children:
          language === 'en' ? (
            <AppText variant="small" ink="muted" numberOfLines={1}>
              {dua.english}
            </AppText>
          ) : (
            <SourceNote sources={[dua.source]} />
          ),
      })}
    />
  );
}
