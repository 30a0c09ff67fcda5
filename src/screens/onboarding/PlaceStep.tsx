import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Flex';
import { Notice } from '../../components/molecules/Notice';
import { LocateButton } from '../../components/organisms/place/LocateButton';
import { PlaceFinder } from '../../components/organisms/place/PlaceFinder';
import { useChoosePlace } from '../../hooks/useChoosePlace';
import { useLocale } from '../../hooks/useLocale';
import type { LocatorProblem } from '../../services/locator';
import { Assurance } from './Assurance';
import { StepFrame } from './StepFrame';

export function PlaceStep({ onBack, onDone }: { onBack: () => void; onDone: () => void }) {
  const { t } = useLocale();
  const choose = useChoosePlace(onDone);
  const [searchReason, setSearchReason] = useState<LocatorProblem | 'preferred'>();
  const skip = <Button compact kind="plain" title={t('onboarding.place.skip')} onPress={onDone} />;
  const frame = { step: 2, emblem: 'pin', aside: skip } as const;

  if (searchReason) {
    return (
      <StepFrame
        {...frame}
        key="search"
        isDense
        title={t('onboarding.search.title')}
        accent={t('onboarding.search.accent')}
        onBack={() => setSearchReason(undefined)}
      >
        {searchReason !== 'preferred' && (
          <Column role="alert">
            <Notice message={t(`place.problems.${searchReason}`)} />
          </Column>
        )}
        <PlaceFinder onChoose={choose} />
      </StepFrame>
    );
  }
  return (
    <StepFrame
      {...frame}
      title={t('onboarding.place.title')}
      accent={t('onboarding.place.accent')}
      message={t('onboarding.place.message')}
      onBack={onBack}
      footer={
        <Column gap="md">
          <LocateButton onChoose={choose} onProblem={setSearchReason} />
          <Button
            kind="soft"
            icon={Search}
            title={t('onboarding.place.manual')}
            onPress={() => setSearchReason('preferred')}
          />
          <Assurance text={t('onboarding.place.privacy')} />
        </Column>
      }
    />
  );
}
