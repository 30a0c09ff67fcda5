import type { Settings } from '../settings';
import type { Calculation } from './calculation';

/** What the settings say of the calculation, or null while there is no place. */
export function calculationOf(settings: Settings): Calculation | null {
  const { place, method, asrSchool, nightRule, customAngles } = settings;
  if (!place) return null;
  const { lat, lng, elevation, timezone } = place;
  return { lat, lng, elevation, timezone, method, asrSchool, nightRule, customAngles };
}
