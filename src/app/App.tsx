import { useCallback, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/organisms/ErrorBoundary';
import { Fault, type FaultKind } from '../components/organisms/Fault';
import { ServicesContext } from '../hooks/useServices';
import { LaterScreensContext, type LaterScreens } from '../navigation/RouteScreen';
import type { Services } from '../services/services';
import { StorageError } from '../services/storageError';
import { useSettings } from '../store/settingsStore';
import { loadedOnce } from '../utils/async';
import { Appearance } from './Appearance';
import { boot } from './boot';
import { Running } from './Running';
import { startFirstTasks } from './tasks';

/** What an entry starts the app with. */
export type Launch = {
  services: Services;
  loadScreens: () => Promise<LaterScreens>;
  /** The app opens on Today, which is to be drawn before the other screens are loaded. */
  todayFirst?: boolean;
};

const screensFrom = loadedOnce((load: Launch['loadScreens']) => load());

/** Shows the screens as soon as the settings are read. The database opens behind them. */
export function App({ services, loadScreens, todayFirst }: Launch) {
  const [isBooted, setBooted] = useState(false);
  const [screens, setScreens] = useState<LaterScreens | null>(null);
  const [fault, setFault] = useState<FaultKind | null>(null);

  const fetchScreens = useCallback(
    () => screensFrom(loadScreens).then(setScreens, () => setFault('crashed')),
    [loadScreens],
  );

  useEffect(() => {
    async function start() {
      await boot(services);
      if (!todayFirst || !useSettings.getState().onboarded) await fetchScreens();
      setBooted(true);
    }
    start().catch(error => setFault(faultOf(error)));
  }, [services, todayFirst, fetchScreens]);

  useEffect(() => (isBooted ? startFirstTasks(services) : undefined), [services, isBooted]);

  const finishStarting = useCallback(() => {
    void fetchScreens();
    services.database.open().catch(error => setFault(faultOf(error)));
  }, [services, fetchScreens]);

  const isShown = isBooted || !!fault;
  useEffect(() => {
    if (isShown) services.device.hideSplash();
  }, [services, isShown]);

  if (!isShown) return null;
  return (
    <ServicesContext value={services}>
      <LaterScreensContext value={screens}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Appearance>
            <ErrorBoundary>
              {fault ? (
                <Fault kind={fault} onRetry={services.device.restart} />
              ) : (
                <Running onPainted={finishStarting} />
              )}
            </ErrorBoundary>
          </Appearance>
        </SafeAreaProvider>
      </LaterScreensContext>
    </ServicesContext>
  );
}

const faultOf = (error: unknown): FaultKind =>
  error instanceof StorageError ? error.reason : 'storageFailed';
