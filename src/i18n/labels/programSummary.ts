import { roundLength, type Program } from '../../features/dhikr/tasbih';
import type { Locale } from '../locale';

export function programSummary({ t, format }: Locale, program: Program): string {
  const times = t('common.times', { count: roundLength(program) });
  const count = program.steps.length;
  return format.facts(count > 1 && t('dhikr.tasbih.steps', { count }), times);
}
