import type { Locale } from '../locale';

/** How far today's wird has come, as a fraction and in words. */
export function wirdStatus(t: Locale['t'], items: { isDone: boolean }[]) {
  const total = items.length;
  const done = items.filter(item => item.isDone).length;
  if (total === 0) return { fraction: 0, text: t('dhikr.wird.invitation') };
  const text = done === total ? t('dhikr.wird.complete') : t('dhikr.doneOf', { done, total });
  return { fraction: done / total, text };
}
