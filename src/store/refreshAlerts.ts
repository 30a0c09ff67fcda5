import type { Alert } from '../features/alerts/alert';
import { planAlerts, type Reach } from '../features/alerts/planAlerts';
import { alertWords } from '../i18n/labels/alertWords';
import { placeName } from '../i18n/labels/placeName';
import { ARMED_ADHANS } from '../services/armedAdhans';
import { adhanFile } from '../services/content/sounds';
import { isPermitted } from '../services/scheduler';
import type { Services } from '../services/services';
import { createQueue } from '../utils/async';
import { useAlertStatus } from './alertStatusStore';
import { currentLocale, useSettings } from './settingsStore';
import { currentTimetable } from './timetable';

async function schedulePlan(services: Services): Promise<Reach | null> {
  const { scheduler, clock, keyValue, content } = services;
  const armed = (await ARMED_ADHANS.read(keyValue)) ?? [];
  const timetable = await currentTimetable(services);
  const settings = useSettings.getState();
  const locale = currentLocale();
  const plan = planAlerts({
    wishes: settings,
    timetable,
    armed,
    now: clock.now(),
    phoneZone: clock.zone(),
    limit: scheduler.limit,
    testAt: useAlertStatus.getState().testAt,
  });

  const place = settings.place ? placeName(settings.place, locale) : '';
  const zone = timetable?.zone ?? clock.zone();
  const playsInFull = settings.fullAdhan || scheduler.onlyWhileOpen;
  const alerts = plan.occurrences.map((occurrence): Alert => {
    const { id, kind, at, sound } = occurrence;
    const alert = { id, kind, at, sound, ...alertWords(occurrence, locale, { place, zone }) };
    if (kind !== 'adhan' || sound !== 'adhan' || !playsInFull) return alert;
    return adhanFile(content, occurrence.prayer) ? { ...alert, inFull: occurrence.prayer } : alert;
  });

  if (alerts.length === 0) await scheduler.cancelAll();
  else await scheduler.schedule(alerts, locale.t('alerts.sounds', { returnObjects: true }));
  await ARMED_ADHANS.write(keyValue, plan.armed.length > 0 ? plan.armed : null);
  return plan.reach;
}

async function refresh(services: Services) {
  useAlertStatus.setState({ isRefreshing: true });
  try {
    const obstacles = await services.scheduler.obstacles();
    let reach = null;
    if (isPermitted(obstacles)) reach = await schedulePlan(services);
    else await services.scheduler.cancelAll();
    useAlertStatus.setState({ obstacles, reach, hasFailed: false, isRefreshing: false });
  } catch {
    useAlertStatus.setState({ reach: null, hasFailed: true, isRefreshing: false });
  }
}

const inTurn = createQueue();
const waiting = new WeakMap<Services, Promise<void>>();

/** Brings the pending alerts up to date. One refresh runs at a time, and those that wait are one. */
export function refreshAlerts(services: Services): Promise<void> {
  const next =
    waiting.get(services) ??
    inTurn(() => {
      waiting.delete(services);
      return refresh(services);
    });
  waiting.set(services, next);
  return next;
}
