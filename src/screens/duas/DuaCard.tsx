import Heart from 'lucide-react-native/icons/heart';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column, Row } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { HeroCard } from '../../components/molecules/HeroCard';
import { RemembranceNotes } from '../../components/organisms/dhikr/RemembranceNotes';
import { RemembranceWords } from '../../components/organisms/dhikr/RemembranceWords';
import { shareableText, TextActions } from '../../components/organisms/dhikr/TextActions';
import type { Dua, DuaTopic } from '../../features/texts';
import { useLocale } from '../../hooks/useLocale';

type Props = {
  dua: Dua;
  topic?: DuaTopic;
  isDaily: boolean;
  isFavourite: boolean;
  onFavourite: () => void;
};

export function DuaCard({ dua, topic, isDaily, isFavourite, onFavourite }: Props) {
  const locale = useLocale();
  const { t, language } = locale;
  const Surface = isDaily ? HeroCard : Card;
  return (
    <Surface testID="dua-card" radius="hero" gap="lg">
      <Row align="flex-start">
        <Column grow>
          <AppText variant="overline" ink="accent">
            {isDaily ? t('dhikr.duas.ofTheDay') : topic?.title[language]}
          </AppText>
          <AppText variant="subtitle" ink="heading" role="heading" aria-level={2}>
            {dua.title[language]}
          </AppText>
        </Column>
        <IconButton
          role="checkbox"
          aria-checked={isFavourite}
          icon={Heart}
          filled={isFavourite}
          tone={isFavourite ? 'bright' : 'soft'}
          label={t('dhikr.duas.favourite')}
          onPress={onFavourite}
        />
      </Row>
      <RemembranceWords text={dua} />
      <RemembranceNotes text={dua} />
      <TextActions {...shareableText(locale, dua)} />
    </Surface>
  );
}
