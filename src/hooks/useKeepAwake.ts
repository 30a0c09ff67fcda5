import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices';

/** Keeps the display on while this screen is in front. */
export function useKeepAwake(): void {
  const { device } = useServices();
  useFocusEffect(useCallback(() => device.keepAwake(), [device]));
}
