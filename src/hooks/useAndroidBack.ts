import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsInFront } from './useIsInFront';

/** Has Android's Back undo a step within the screen, where it would otherwise leave the screen. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const listens = useIsInFront() && !!onBack && Platform.OS === 'android';
  const stepBack = useEffectEvent(() => onBack?.());

  // The latest listener is asked first, so listening anew would get ahead of an open sheet's.
  useEffect(() => {
    if (!listens) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => subscription.remove();
  }, [listens]);
}
