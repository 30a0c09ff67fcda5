import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '../components/organisms/DialogHost';
import { ErrorBoundary } from '../components/organisms/ErrorBoundary';
import { Fault, type FaultKind } from '../components/organisms/Fault';
import { ServicesContext } from '../hooks/useServices';
import { AppNavigation } from '../navigation/AppNavigation';
import type { Services } from '../services/services';
import { StorageError } from '../services/storageError';
import { Appearance } from './Appearance';
import { boot } from './boot';
import { queryClientFor } from './queryClient';
import { startTasks } from './tasks';

type Props = { services: Services };

function Running({ services }: Props) {
  const [queries] = useState(() => queryClientFor(services.database));
  useEffect(() => () => void setTimeout(() => queries.clear()), [queries]);
  useEffect(() => startTasks(services), [services]);
  return (
    <QueryClientProvider client={queries}>
      <AppNavigation />
      <DialogHost />
    </QueryClientProvider>
  );
}

/** Shows the screens as soon as the settings are read. The database opens behind them. */
export function App({ services }: Props) {
  const [state, setState] = useState<'starting' | 'running' | FaultKind>('starting');

  useEffect(() => {
    boot(services)
      .then(() => setState('running'))
      .catch(error => setState(faultOf(error)));
  }, [services]);

  useEffect(() => {
    if (state === 'starting') return;
    services.device.hideSplash();
    if (state === 'running') services.database.open().catch(error => setState(faultOf(error)));
  }, [services, state]);

  if (state === 'starting') return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Appearance>
            <ErrorBoundary>
              {state === 'running' ? (
                <Running services={services} />
              ) : (
                <Fault kind={state} onRetry={services.device.restart} />
              )}
            </ErrorBoundary>
          </Appearance>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const faultOf = (error: unknown): FaultKind =>
  error instanceof StorageError ? error.reason : 'storageFailed';
