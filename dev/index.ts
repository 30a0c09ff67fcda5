import AsyncStorage from '@react-native-async-storage/async-storage';
import { startApp } from '../src/app/startApp';
import { browserServices } from '../src/services/browser/browserServices';
import type { Services } from '../src/services/services';
import { writeSettings } from '../src/services/settingsStorage';
import { openPath } from '../src/store/navigator';
import { saveSettings } from '../src/store/settingsStore';
import { takeLaunchOptions } from './launchOptions';
import { createPanel } from './panel';
import { plantSeed } from './seeds';
import { alertsStandIns } from './standIns/alertsServices';
import { audioStandIns } from './standIns/audioServices';
import { cardsStandIns } from './standIns/cardsServices';
import { movableClock } from './standIns/clock';
import { recordingHaptics } from './standIns/haptics';
import { placeStandIns } from './standIns/placeServices';
import { prayerStandIns } from './standIns/prayerServices';

async function start(): Promise<void> {
  const { seed, now, lang, theme, settings } = takeLaunchOptions();
  const panel = createPanel();
  const real = browserServices();

  const clock = movableClock(real.clock, panel);
  if (now || seed) clock.setTo(now ?? '');
  if (seed) sessionStorage.setItem('dev.Audio', 'silent');

  const haptics = recordingHaptics(panel.log('Haptics', (): string[] => haptics.pulses.slice(-5)));
  const services: Services = {
    ...real,
    clock,
    haptics,
    ...placeStandIns(panel, real),
    ...prayerStandIns(panel, real),
    ...alertsStandIns(panel, { ...real, clock }),
    ...audioStandIns(panel, real),
    ...cardsStandIns(panel, real),
  };
  panel.expose('haptics', haptics);
  panel.expose('app', { services, openPath, saveSettings });

  if (seed) {
    await AsyncStorage.clear();
    await plantSeed(services, seed);
  }
  await writeSettings(services.keyValue, {
    ...(lang && { language: lang }),
    ...(theme && { theme }),
    ...settings,
  });
  startApp(services);
}

void start();
