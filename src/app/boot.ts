import { undoUnfinishedRestore } from '../services/backup/restore';
import type { Services } from '../services/services';
import { loadRefinedDays } from '../store/refinementStore';
import { loadSettings } from '../store/settingsStore';
import { loadedOnce } from '../utils/async';

/** What must be done before a screen or a background task reads the settings. */
export const boot = loadedOnce(async (services: Services) => {
  await undoUnfinishedRestore(services);
  await Promise.all([loadSettings(services), loadRefinedDays(services.keyValue)]);
});
