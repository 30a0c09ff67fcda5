import { createTimetable, type Timetable } from '../features/prayer';
import { displayZone, type Zone } from '../features/time';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../utils/signal';
import { shallow } from 'zustand/shallow';
import { useSettings } from './settingsStore';

function inputsNow() {
  const { place, method, asrSchool, nightRule, customAngles } = useSettings.getState();
  return { place, method, asrSchool, nightRule, customAngles };
}

let latest: { key: object; timetable: Timetable | null } | undefined;

export function timetableOn(phoneZone: Zone): Timetable | null {
  const key = { ...inputsNow(), phoneZone };
  if (latest && shallow(latest.key, key)) return latest.timetable;
  const { place, ...rest } = inputsNow();
  const timetable =
    place &&
    createTimetable({
      calculation: { ...place, ...rest },
      zone: displayZone(place.timezone, phoneZone),
    });
  latest = { key, timetable };
  return timetable;
}

/** Calls back when anything that the times depend on has changed. */
export function onTimetableChange(listener: () => void): Unsubscribe {
  let seen = inputsNow();
  return useSettings.subscribe(() => {
    if (shallow(seen, inputsNow())) return;
    seen = inputsNow();
    listener();
  });
}

/** The same times outside React. The settings must have been loaded, as `boot` does. */
export async function currentTimetable(
  services: Pick<Services, 'clock' | 'keyValue'>,
): Promise<Timetable | null> {
  return timetableOn(services.clock.zone());
}
