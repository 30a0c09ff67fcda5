import type { Services } from '../../src/services/services';
import type { Panel } from '../panel';

export const placeStandIns = (_panel: Panel, _real: Services): Partial<Services> => ({});
