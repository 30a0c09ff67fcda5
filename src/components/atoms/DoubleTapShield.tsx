import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 400;

/** Covers its parent for a moment, so that a double tap cannot press what its first half opened. */
export function DoubleTapShield() {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isUp && <View testID="double-tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
