import { settingsOnMoving } from '../features/place/moving';
import type { Place } from '../features/place/settings';
import { METHOD_NAMES } from '../features/prayer';
import type { Zone } from '../features/time';
import { placeName } from '../i18n/labels/placeName';
import { currentLocale, saveSettings, useSettings } from './settingsStore';
import { showToast } from './toastStore';

/** Saves a new place with what follows from it, and says what changed. False if it was not saved. */
export async function changePlace(place: Place, phoneZone: Zone): Promise<boolean> {
  const before = useSettings.getState();
  const changes = settingsOnMoving(before, place);
  const isSaved = await saveSettings({ ...changes, lastPhoneZone: phoneZone.name });
  if (!isSaved || !before.onboarded) return isSaved;

  const locale = currentLocale();
  const message = locale.t(
    changes.method === before.method ? 'place.moved' : 'place.movedWithMethod',
    {
      name: placeName(place, locale),
      method: locale.t(`prayer.methods.${METHOD_NAMES[changes.method]!}`),
    },
  );
  const { method, asrSchool } = before;
  showToast(message, () => void saveSettings({ place: before.place, method, asrSchool }));
  return true;
}
