import type { HapticGrade, Haptics } from '../../src/services/device';

export function recordingHaptics(onPulse = () => {}): Haptics & { pulses: HapticGrade[] } {
  const pulses: HapticGrade[] = [];
  return {
    pulses,
    pulse(grade) {
      pulses.push(grade);
      onPulse();
    },
  };
}
