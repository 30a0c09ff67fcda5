import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Browsers speak whatever appears with the role `alert`. Phones must be asked to. */
export function useSpokenFault(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
