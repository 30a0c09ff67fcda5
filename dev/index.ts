import AsyncStorage from '@react-native-async-storage/async-storage';
import { Running } from '../src/app/Running';
import { startApp } from '../src/app/startApp';
import { adaptPage } from '../src/services/browser/adaptPage';
import { browserServices } from '../src/services/browser/browserServices';
import type { Services } from '../src/services/services';
import { writeSettings } from '../src/services/settingsStorage';
import { openPath } from '../src/store/navigator';
import { saveSettings } from '../src/store/settingsStore';
import { takeLaunchOptions } from './launchOptions';
import { createPanel } from './panel';
import { plantSeed } from './seeds';
import { movableClock } from './standIns/clock';
import { recordingHaptics } from './standIns/haptics';
import { loggingScheduler } from './standIns/scheduler';
import { steeredAudio } from './standIns/steeredAudio';
import { steeredSensors } from './standIns/steeredSensors';
import { steeredTimes } from './standIns/steeredTimes';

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
    ...steeredSensors(panel),
    prayerTimes: steeredTimes(panel, real.prayerTimes),
    scheduler: loggingScheduler(panel, clock),
    ...steeredAudio(panel, real),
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
  adaptPage();
  startApp({ services, loadRunning: async () => Running });
}

void start();
