import Languages from 'lucide-react-native/icons/languages';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { Column } from '../../components/atoms/Flex';
import { Segmented } from '../../components/molecules/Choices';
import { Notice } from '../../components/molecules/Notice';
import { RowGroup, Section } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { ChoiceRow } from '../../components/organisms/ChoiceRow';
import { CARD_HEIGHTS, paramsOf, type CardShape, type Subject } from '../../features/cards';
import { TRANSLATIONS } from '../../features/quran';
import { useLocale } from '../../hooks/useLocale';
import { useParams, useSetParams } from '../../hooks/useParams';
import { LETTERINGS, type Lettering } from '../../theme/cards/lettering';
import { BackdropPicker } from './BackdropPicker';
import { SubjectPicker } from './SubjectPicker';
import type { CardInMaking } from './useCard';

const PARTS = ['words', 'background', 'layout'] as const;
const SHAPES = Object.keys(CARD_HEIGHTS) as CardShape[];
const FONT_CHOICES = Object.keys(LETTERINGS) as Lettering[];

type Props = { subject: Subject; card: CardInMaking };

function Words({ subject, card: { choices, choose } }: Props) {
  const { t } = useLocale();
  const setParams = useSetParams();
  return (
    <>
      <SubjectPicker value={subject} onChange={chosen => setParams(paramsOf(chosen))} />
      <RowGroup>
        <SwitchRow
          icon={Languages}
          title={t('cards.translation')}
          value={choices.isTranslated}
          onChange={isTranslated => choose({ isTranslated })}
        />
        {choices.isTranslated && subject.kind === 'verse' && (
          <ChoiceRow
            icon={PenLine}
            label={t('cards.translator')}
            options={TRANSLATIONS.map(value => ({
              value,
              label: t(`reader.translations.${value}`),
            }))}
            value={choices.edition}
            onChange={edition => choose({ edition })}
          />
        )}
      </RowGroup>
    </>
  );
}

function Layout({ choices, choose, quotesQuran }: CardInMaking) {
  const { t } = useLocale();
  return (
    <>
      <Section title={t('cards.shape')}>
        <Segmented
          label={t('cards.shape')}
          options={SHAPES.map(value => ({ value, label: t(`cards.shapes.${value}`) }))}
          value={choices.shape}
          onChange={shape => choose({ shape })}
        />
      </Section>
      <Section title={t('cards.font')} note={quotesQuran ? t('cards.keepsScript') : undefined}>
        <Segmented
          label={t('cards.font')}
          options={FONT_CHOICES.map(value => ({ value, label: t(`cards.letterings.${value}`) }))}
          value={choices.lettering}
          onChange={lettering => choose({ lettering })}
        />
      </Section>
    </>
  );
}

export function CardControls({ subject, card }: Props) {
  const { t } = useLocale();
  const cameWithWords = useParams()[subject.kind] !== undefined;
  const [part, setPart] = useState<(typeof PARTS)[number]>(cameWithWords ? 'background' : 'words');
  return (
    <Column gap="lg">
      <Segmented
        label={t('cards.parts.label')}
        options={PARTS.map(value => ({ value, label: t(`cards.parts.${value}`) }))}
        value={part}
        onChange={setPart}
      />
      {part === 'words' && <Words subject={subject} card={card} />}
      {part === 'background' && (
        <BackdropPicker
          value={card.choices.backdrop}
          onChange={backdrop => card.choose({ backdrop })}
        />
      )}
      {part === 'layout' && <Layout {...card} />}
      {card.drawing.data?.isSmall && card.choices.shape === 'square' && (
        <Notice
          message={t('cards.isSmall')}
          action={{ title: t('cards.useStory'), onPress: () => card.choose({ shape: 'story' }) }}
        />
      )}
    </Column>
  );
}
