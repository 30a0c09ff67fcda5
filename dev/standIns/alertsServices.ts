import type { Services } from '../../src/services/services';
import type { Panel } from '../panel';
import { loggingScheduler } from './scheduler';

export const alertsStandIns = (panel: Panel, { clock }: Services): Partial<Services> => ({
  scheduler: loggingScheduler(panel, clock),
});
