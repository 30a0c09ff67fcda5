import type { Panel } from '../panel';
import { COMPASS_STATES, steeredCompass } from './compass';
import { steeredLocator } from './locator';

/** A position and a heading, as the panel says. */
export const steeredSensors = (panel: Panel) => ({
  locator: steeredLocator(
    panel.choice('Location', ['denied', 'granted', 'unavailable']),
    panel.text('Position', '51.5074, -0.1278'),
  ),
  compass: steeredCompass(
    panel.choice('Compass', COMPASS_STATES),
    panel.text('Magnetic heading', '80'),
  ),
});
