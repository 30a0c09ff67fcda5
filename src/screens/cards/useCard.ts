import { useMemo, useState } from 'react';
import { spokenPassage, type Subject } from '../../features/cards';
import type { Translation } from '../../features/quran';
import { joinReads } from '../../hooks/joinReads';
import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { loadMeasures, loadPassages } from '../../services/content/cards';
import { useSetting } from '../../store/settingsStore';
import { suitedBackdrop } from '../../theme/cards/backdrops';
import { drawCard, type CardDesign } from '../../theme/cards/drawCard';

type Choices = CardDesign & { isTranslated: boolean; edition: Translation };

export function useCard(subject: Subject) {
  const locale = useLocale();
  const digits = useSetting('digits');
  const [chosen, setChosen] = useState<Partial<Choices>>({});
  const choices: Choices = {
    backdrop: suitedBackdrop(subject),
    shape: 'square',
    lettering: 'classic',
    isTranslated: !locale.isRtl,
    edition: useSetting('translationEdition'),
    ...chosen,
  };
  const { backdrop, shape, lettering, isTranslated, edition } = choices;

  const measures = useContent(['card measures'], loadMeasures);
  const passages = useContent(
    ['card', subject, locale.language, digits, isTranslated, edition],
    content => loadPassages(content, subject, { locale, isTranslated, edition }),
  );
  const drawing = useMemo(
    () =>
      passages.data && measures.data
        ? drawCard(passages.data, { backdrop, shape, lettering }, measures.data)
        : undefined,
    [passages.data, measures.data, backdrop, shape, lettering],
  );

  return {
    choices,
    choose: (change: Partial<Choices>) => setChosen(before => ({ ...before, ...change })),
    drawing: joinReads([measures, passages], drawing),
    isUnknown: passages.data === null,
    quotesQuran: !!passages.data?.some(passage => 'script' in passage),
    spoken: passages.data?.map(spokenPassage).join('\n') ?? '',
  };
}

export type CardInMaking = ReturnType<typeof useCard>;
