import type { Services } from '../../src/services/services';
import type { Panel } from '../panel';

export const alertsStandIns = (_panel: Panel, _real: Services): Partial<Services> => ({});
