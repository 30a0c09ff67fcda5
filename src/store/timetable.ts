import { shallow } from 'zustand/shallow';
import { createTimetable, type Timetable } from '../features/prayer';
import { calculationOf } from '../features/prayer/calculationOf';
import { displayZone, type Zone } from '../features/time';
import type { Services } from '../services/services';
import { allOf, type Unsubscribe } from '../utils/signal';
import { loadRefinedDays, questionOf, useRefinement } from './refinementStore';
import { useSettings } from './settingsStore';

function inputsNow() {
  const settings = useSettings.getState();
  const { prayerOffsets, mosqueTable, timesService } = settings;
  const { cache } = useRefinement.getState();
  return { ...calculationOf(settings), prayerOffsets, mosqueTable, timesService, cache };
}

function freshTimetable(phoneZone: Zone): Timetable | null {
  const settings = useSettings.getState();
  const { cache } = useRefinement.getState();
  const calculation = calculationOf(settings);
  if (!calculation) return null;
  return createTimetable({
    calculation,
    zone: displayZone(calculation.timezone, phoneZone),
    offsets: settings.prayerOffsets,
    mosque: settings.mosqueTable,
    online: cache?.question === questionOf(settings) ? cache.days : [],
  });
}

let latest: { inputs: object; timetable: Timetable | null } | undefined;

/** The same object until something that the times depend on changes. */
export function timetableOn(phoneZone: Zone): Timetable | null {
  const inputs = { ...inputsNow(), phoneZone };
  if (!latest || !shallow(latest.inputs, inputs)) {
    latest = { inputs, timetable: freshTimetable(phoneZone) };
  }
  return latest.timetable;
}

/** Calls back when a setting or a refinement has changed the times. */
export function onTimetableChange(listener: () => void): Unsubscribe {
  let seen = inputsNow();
  function compare() {
    const inputs = inputsNow();
    if (shallow(seen, inputs)) return;
    seen = inputs;
    listener();
  }
  const stops = [useSettings.subscribe(compare), useRefinement.subscribe(compare)];
  return allOf(stops);
}

/** The times outside React. The settings must have been loaded, as `boot` does. */
export async function currentTimetable({
  clock,
  keyValue,
}: Pick<Services, 'clock' | 'keyValue'>): Promise<Timetable | null> {
  await loadRefinedDays(keyValue);
  return timetableOn(clock.zone());
}
