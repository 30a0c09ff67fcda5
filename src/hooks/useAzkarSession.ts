import { sessionAt, textsSaid } from '../features/dhikr/azkarSession';
import type { AzkarSet } from '../features/texts';
import { activityKey } from '../features/wird/wird';
import { useSettings } from '../store/settingsStore';
import { useClock } from './useClock';
import { useLocale } from './useLocale';
import { useWird } from './useWird';

export function useAzkarSession(set: AzkarSet) {
  const stored = useSettings(settings => settings.azkarSessions[set.id]);
  return useClock((now, zone) => sessionAt(set, stored, now, zone));
}

/** Whether a set is untouched, under way or done, in words. */
export function useAzkarStatus(set: AzkarSet) {
  const { t } = useLocale();
  const done = textsSaid(set, useAzkarSession(set));
  const total = set.items.length;
  const isTicked = useWird().data?.done.includes(activityKey({ type: 'adhkar', refId: set.id }));

  if (done > 0 && done < total) return { isDone: false, text: t('dhikr.doneOf', { done, total }) };
  // The azkar after prayer are due again five times a day.
  if (done === total || (isTicked && set.id !== 'after-prayer')) {
    // A session that ended just before midnight is still shown, but was not today's.
    return { isDone: true, text: t(isTicked ? 'dhikr.azkar.doneToday' : 'common.done') };
  }
  return { isDone: false, text: t('dhikr.azkar.size', { count: total }) };
}
