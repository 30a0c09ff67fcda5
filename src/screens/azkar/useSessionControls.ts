import {
  afterSaying,
  afterUnsaying,
  isFinished,
  isSaid,
  NEW_SESSION,
  sessionAt,
  shownDhikr,
  type Session,
} from '../../features/dhikr/azkarSession';
import type { AzkarSet, Dhikr } from '../../features/texts';
import { momentOf } from '../../features/values';
import { useCounting } from '../../hooks/useCounting';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { askToConfirm } from '../../store/dialogStore';
import { saveSettings, useSettings } from '../../store/settingsStore';

/** What changes a session. Each change is stored as it is made. */
export function useSessionControls(set: AzkarSet) {
  const { t, language } = useLocale();
  const { clock, device } = useServices();
  const { pulse, finish, unfinish } = useCounting({ type: 'adhkar', refId: set.id });

  const sessions = () => useSettings.getState().azkarSessions;
  const latest = () => sessionAt(set, sessions()[set.id], clock.now(), clock.zone());
  function store(session: Session) {
    const touched = { ...session, touchedAt: momentOf(clock.now()) };
    return saveSettings({ azkarSessions: { ...sessions(), [set.id]: touched } });
  }

  return {
    async say() {
      const before = latest();
      if (isFinished(set, before)) return;
      const after = afterSaying(set, before);
      const isTarget = isSaid(after, shownDhikr(set, before));
      const isLast = isFinished(set, after);
      pulse(isTarget);
      if (isTarget) {
        const news = isLast ? t('dhikr.azkar.finished') : shownDhikr(set, after).title[language];
        device.announce(news);
      }
      if ((await store(after)) && isLast) await finish();
    },
    async undo() {
      const before = latest();
      const after = afterUnsaying(set, before);
      if (after && (await store(after)) && isFinished(set, before)) await unfinish();
    },
    show: (dhikr: Dhikr) => store({ ...latest(), shownId: dhikr.id }),
    async restart() {
      const question = {
        title: t('dhikr.azkar.restartTitle'),
        message: t('dhikr.resetMessage'),
        action: t('dhikr.azkar.restart'),
      };
      if (isFinished(set, latest()) || (await askToConfirm(question))) await store(NEW_SESSION);
    },
  };
}

export type SessionProps = {
  set: AzkarSet;
  session: Session;
  controls: ReturnType<typeof useSessionControls>;
};
