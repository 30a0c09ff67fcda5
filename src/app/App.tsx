import { useCallback, useEffect, useState, type ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/organisms/ErrorBoundary';
import { Fault, type FaultKind } from '../components/organisms/Fault';
import { ServicesContext } from '../hooks/useServices';
import { TimesFirst } from '../navigation/TimesFirst';
import type { Services } from '../services/services';
import { StorageError } from '../services/storageError';
import { bindAudio } from '../store/audio/nowPlayingStore';
import { useSettings } from '../store/settingsStore';
import { Appearance } from './Appearance';
import { boot } from './boot';
import { startShell } from './tasks/shell';

type Stage = ComponentType<{ onPainted: () => void }>;

/** What an entry starts the app with. */
export type Launch = {
  services: Services;
  /** Gives `Running`, which only entries import, so that the desktop app can fetch it later. */
  loadRunning: () => Promise<Stage>;
  /** The app opens on Today, whose times are to be drawn before that. */
  todayFirst?: boolean;
};

/** Shows the screens as soon as the settings are read. The database opens behind them. */
export function App({ services, loadRunning, todayFirst }: Launch) {
  const [isBooted, setBooted] = useState(false);
  const [Running, setRunning] = useState<Stage | null>(null);
  const [fault, setFault] = useState<FaultKind | null>(null);

  const fetchRunning = useCallback(
    () =>
      loadRunning().then(
        loaded => setRunning(() => loaded),
        () => setFault('crashed'),
      ),
    [loadRunning],
  );

  useEffect(() => {
    async function start() {
      await boot(services);
      // Audio is never unbound: it outlasts the screens on Android.
      bindAudio(services);
      if (!todayFirst || !useSettings.getState().onboarded) await fetchRunning();
      setBooted(true);
    }
    start().catch(error => setFault(faultOf(error)));
  }, [services, todayFirst, fetchRunning]);

  useEffect(() => (isBooted ? startShell(services) : undefined), [services, isBooted]);

  const openDatabase = useCallback(
    () => void services.database.open().catch(error => setFault(faultOf(error))),
    [services],
  );

  const isShown = isBooted || !!fault;
  useEffect(() => {
    if (isShown) services.device.hideSplash();
  }, [services, isShown]);

  if (!isShown) return null;
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Appearance>
          <ErrorBoundary>
            {fault ? (
              <Fault kind={fault} onRetry={services.device.restart} />
            ) : Running ? (
              <Running onPainted={openDatabase} />
            ) : (
              <TimesFirst onPainted={fetchRunning} />
            )}
          </ErrorBoundary>
        </Appearance>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

const faultOf = (error: unknown): FaultKind =>
  error instanceof StorageError ? error.reason : 'storageFailed';
