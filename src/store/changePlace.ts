import { settingsOnMoving } from '../features/place/moving';
import type { Place } from '../features/place/settings';
import { METHOD_NAMES } from '../features/prayer';
import { placeName } from '../i18n/labels/placeName';
import { METHODS_LEFT } from '../services/methodsLeft';
import type { Services } from '../services/services';
import { currentLocale, saveSettings, useSettings } from './settingsStore';
import { showToast } from './toastStore';

/** Saves a new place with what follows from it, and says what changed. False if it was not saved. */
export async function changePlace({ clock, keyValue }: Services, place: Place): Promise<boolean> {
  const left = (await METHODS_LEFT.read(keyValue)) ?? {};
  const before = useSettings.getState();
  const [from, to] = [before.place?.country, place.country];
  const isAbroad = from !== to;
  const changes = settingsOnMoving(before, place, isAbroad && to ? left[to] : undefined);
  const isSaved = await saveSettings({ ...changes, lastPhoneZone: clock.zone().name });
  if (!isSaved || !before.onboarded) return isSaved;
  if (isAbroad && from) void METHODS_LEFT.write(keyValue, { ...left, [from]: before.method });

  const locale = currentLocale();
  const message = locale.t(isAbroad ? 'place.movedWithMethod' : 'place.moved', {
    name: placeName(place, locale),
    method: locale.t(`prayer.methods.${METHOD_NAMES[changes.method]!}`),
  });
  const { method, asrSchool } = before;
  showToast(message, () => void saveSettings({ place: before.place, method, asrSchool }));
  return true;
}
