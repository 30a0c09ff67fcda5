import { beadAt, tapsOn, withTally, type Program } from '../../features/dhikr/tasbih';
import { useToday } from '../../hooks/useClock';
import { useCounting } from '../../hooks/useCounting';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { askToConfirm } from '../../store/dialogStore';
import { saveSettings, useSettings } from '../../store/settingsStore';

/** What changes a program's count. Each change is stored as it is made. */
export function useTally(program: Program) {
  const { t } = useLocale();
  const { device } = useServices();
  const today = useToday();
  const { pulse, finish, unfinish } = useCounting({ type: 'tasbih', refId: program.id });

  // Taps can come faster than renders, so each starts from the store and not from what is shown.
  const latest = () => tapsOn(today, useSettings.getState().tasbihTallies, program);
  function store(taps: number) {
    const tally = { programId: program.id, taps, day: today };
    return saveSettings({ tasbihTallies: withTally(useSettings.getState().tasbihTallies, tally) });
  }

  return {
    async tap() {
      const taps = latest() + 1;
      const { reached, stepIndex } = beadAt(program, taps);
      pulse(reached !== null);
      if (reached) {
        const news =
          reached === 'round' ? t('dhikr.tasbih.reached.round') : program.steps[stepIndex]!.phrase;
        device.announce(news);
      }
      if ((await store(taps)) && reached === 'round') await finish();
    },
    async undo() {
      const taps = latest();
      if ((await store(taps - 1)) && beadAt(program, taps).reached === 'round') await unfinish();
    },
    async reset() {
      const isSure = await askToConfirm({
        title: t('dhikr.tasbih.resetTitle'),
        message: t('dhikr.resetMessage'),
        action: t('dhikr.tasbih.reset'),
      });
      if (isSure) await store(0);
    },
  };
}
