import { useFocusEffect } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCallback, useRef, useState } from 'react';
import type { Place } from '../../../features/place/settings';
import { useLocale } from '../../../hooks/useLocale';
import { useServices } from '../../../hooks/useServices';
import type { LocatorProblem } from '../../../services/locator';
import { findPresentPlace } from '../../../services/presentPlace';
import { Button } from '../../atoms/Button';

type Props = { onChoose: (place: Place) => unknown; onProblem: (problem: LocatorProblem) => void };

/** A fix that arrives after the user has gone on without it is dropped. */
export function LocateButton({ onChoose, onProblem }: Props) {
  const services = useServices();
  const { t } = useLocale();
  const [isLocating, setLocating] = useState(false);
  const isAwaited = useRef(false);
  useFocusEffect(useCallback(() => () => void (isAwaited.current = false), []));

  async function locate() {
    isAwaited.current = true;
    setLocating(true);
    const found = await findPresentPlace(services);
    setLocating(false);
    if (!isAwaited.current) return;
    await (typeof found === 'string' ? onProblem(found) : onChoose(found));
  }
  return (
    <Button
      icon={LocateFixed}
      title={t(isLocating ? 'place.locating' : 'place.locate')}
      onPress={locate}
    />
  );
}
