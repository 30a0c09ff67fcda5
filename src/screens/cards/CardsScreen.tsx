import { useRef } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { Column, Row } from '../../components/atoms/Flex';
import { Loaded } from '../../components/molecules/Loaded';
import { BadLink } from '../../components/organisms/BadLink';
import { Screen } from '../../components/organisms/Screen';
import {
  CARD_HEIGHTS,
  CARD_WIDTH,
  pictureName,
  subjectOf,
  type Subject,
} from '../../features/cards';
import { useBox } from '../../hooks/useBox';
import { useLocale } from '../../hooks/useLocale';
import { useParams } from '../../hooks/useParams';
import { useTheme } from '../../theme/useTheme';
import { CardControls } from './CardControls';
import { CardPreview } from './CardPreview';
import { SendButtons } from './SendButtons';
import { useCard } from './useCard';

/** The most of the window's height that the preview takes, so that controls show beside it. */
const PREVIEW_SHARE = { phone: 0.42, wide: 0.8 };

function CardMaker({ subject }: { subject: Subject }) {
  const { t } = useLocale();
  const { isWide, isCramped, isLow } = useTheme();
  const card = useCard(subject);
  const box = useBox();
  const fullSize = useRef<View>(null);
  const proportion = CARD_HEIGHTS[card.choices.shape] / CARD_WIDTH;
  const tallest = useWindowDimensions().height * PREVIEW_SHARE[isWide ? 'wide' : 'phone'];
  const width = Math.min(box.width, tallest / proportion);
  const drawing = card.drawing.data;
  if (card.isUnknown) return <BadLink />;

  const preview = (
    <Column
      grow={isWide}
      justify="center"
      onLayout={box.onLayout}
      style={{ minHeight: width * proportion }}
    >
      <Loaded query={card.drawing}>
        {drawn => <CardPreview drawing={drawn} label={card.spoken} {...{ width, fullSize }} />}
      </Loaded>
    </Column>
  );
  const buttons = (
    <SendButtons
      picture={
        drawing && (() => ({ name: pictureName(subject), drawing, view: fullSize.current! }))
      }
    />
  );
  const hasFooter = !isWide && !isCramped && !isLow;
  const Panes = isWide ? Row : Column;

  return (
    <Screen title={t('cards.title')} footer={hasFooter && buttons}>
      <Panes gap={isWide ? 'xxl' : 'lg'} align={isWide ? 'flex-start' : 'stretch'}>
        {preview}
        <Column grow={isWide} gap="xl">
          <CardControls subject={subject} card={card} />
          {!hasFooter && buttons}
        </Column>
      </Panes>
    </Screen>
  );
}

export function CardsScreen() {
  const subject = subjectOf(useParams());
  return subject ? <CardMaker subject={subject} /> : <BadLink />;
}
