import { useState } from 'react';
import { openPath } from '../../store/navigator';
import { saveSettings, useSetting } from '../../store/settingsStore';
import { PlaceStep } from './PlaceStep';
import { RestoreStep } from './RestoreStep';
import { TimesStep } from './TimesStep';
import { WelcomeStep } from './WelcomeStep';

/** Each choice is saved as it is made, so leaving halfway loses none. */
export function OnboardingFlow() {
  const [step, setStep] = useState<'welcome' | 'restore' | 'place' | 'times'>('welcome');
  const isRevisited = useSetting('onboarded');
  const finish = () => (isRevisited ? openPath('/') : saveSettings({ onboarded: true }));

  switch (step) {
    case 'welcome':
      return <WelcomeStep onRestore={() => setStep('restore')} onDone={() => setStep('place')} />;
    case 'restore':
      return <RestoreStep onBack={() => setStep('welcome')} />;
    case 'place':
      return <PlaceStep onBack={() => setStep('welcome')} onDone={() => setStep('times')} />;
    case 'times':
      return <TimesStep onBack={() => setStep('place')} onDone={finish} />;
  }
}
