import { TrueSheet } from '@lodev09/react-native-true-sheet/mock';
import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { plantSeed } from '../../dev/seeds';
import { App } from '../../src/app/App';
import { Running } from '../../src/app/Running';
import { writeSettings } from '../../src/services/settingsStorage';
import { openPath } from '../../src/store/navigator';
import { testServices } from './testServices';

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** The whole app as a phone renders it, on real SQLite and the built content. */
export async function renderApp(
  path,
  { seed = 'london', settings = {}, services: given = {} } = {},
) {
  const services = testServices({ NativeSheet: TrueSheet, ...given });
  await plantSeed(services, seed);
  await writeSettings(services.keyValue, settings);
  render(
    <SafeAreaProvider initialMetrics={PHONE}>
      <App services={services} loadRunning={async () => Running} />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('heading', {}, { timeout: 60_000 });
  await act(async () => openPath(path));
  return services;
}
