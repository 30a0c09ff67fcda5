import { placeName } from '../i18n/labels/placeName';
import { useSetting } from '../store/settingsStore';
import { useLocale } from './useLocale';

/** What the user's place is called, or null until there is one. */
export function usePlaceName(): string | null {
  const place = useSetting('place');
  const locale = useLocale();
  return place && placeName(place, locale);
}
