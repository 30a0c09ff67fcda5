import { hasLostDay, hasTravelled } from '../../features/place/moving';
import { dayAt } from '../../features/time';
import { placeName, zoneTitle } from '../../i18n/labels/placeName';
import { onAppStateChange } from '../../services/appState';
import { findPresentPlace } from '../../services/presentPlace';
import { bridgeLostDay } from '../../services/records/wirdRecords';
import type { Services } from '../../services/services';
import { changePlace } from '../../store/changePlace';
import { askToConfirm } from '../../store/dialogStore';
import { openPath } from '../../store/navigator';
import {
  currentLocale,
  reportFailedSave,
  saveQuietly,
  useSettings,
} from '../../store/settingsStore';
import { showToast } from '../../store/toastStore';
import type { Unsubscribe } from '../../utils/signal';

const ZONE_CHECK_MS = 30_000;

async function offerNewPlace(services: Services, zone: string): Promise<void> {
  const locale = currentLocale();
  const { t } = locale;
  const place = useSettings.getState().place!;
  const isLocated = place.origin === 'gps';
  const isWanted = await askToConfirm({
    title: t('place.travel.title'),
    message: t('place.travel.message', { zone: zoneTitle(zone), name: placeName(place, locale) }),
    action: t(isLocated ? 'place.locate' : 'place.travel.choose'),
  });
  if (!isWanted) return;
  if (!isLocated) return openPath('/place');

  showToast(t('place.locating'));
  const found = await findPresentPlace(services);
  const wasChosenMeanwhile = useSettings.getState().place !== place;
  if (wasChosenMeanwhile) return;
  if (typeof found !== 'string') return void (await changePlace(services, found));
  showToast(t(`place.problems.${found}`));
  openPath('/place');
}

function keepStreak({ clock, database }: Services) {
  const [now, zone] = [clock.now(), clock.zone()];
  if (!hasLostDay(useSettings.getState(), zone, now)) return;
  database.write(records => bridgeLostDay(records, dayAt(now, zone))).catch(reportFailedSave);
}

/** Offers to update the place, once for each new zone that the phone is found in. */
export function startPlace(services: Services): Unsubscribe {
  let checkedZone: string | undefined;
  async function check() {
    const zone = services.clock.zone().name;
    const settings = useSettings.getState();
    if (!settings.onboarded || zone === checkedZone) return;
    checkedZone = zone;
    keepStreak(services);
    if (hasTravelled(settings, zone)) await offerNewPlace(services, zone);
    // Stored only after the answer, so that closing the app on the question brings it back.
    if (zone !== settings.lastPhoneZone) await saveQuietly({ lastPhoneZone: checkedZone });
  }

  void check();
  const timer = setInterval(check, ZONE_CHECK_MS);
  const stopWatching = onAppStateChange(check);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
