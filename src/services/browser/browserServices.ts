import { TrueSheet } from '@lodev09/react-native-true-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '../clock';
import { createUserDatabase } from '../database/userDatabase';
import { httpTimesSource } from '../prayerTimes/httpTimesSource';
import type { Services } from '../services';
import { browserAudioFiles } from './browserAudioFiles';
import { browserCipher } from './browserCipher';
import { browserCompass } from './browserCompass';
import { browserContent, declareFonts } from './browserContent';
import { connectInBrowser } from './browserDatabase';
import { askForFonts, browserDevice, browserHaptics } from './browserDevice';
import { browserFiles } from './browserFiles';
import { browserLocator } from './browserLocator';
import { browserPictures } from './browserPictures';
import { browserPlayer } from './browserPlayer';
import { browserScheduler } from './browserScheduler';

export function browserServices(): Services {
  declareFonts();
  askForFonts();
  return {
    clock: systemClock(() => new Intl.DateTimeFormat().resolvedOptions().timeZone),
    database: createUserDatabase(connectInBrowser),
    keyValue: AsyncStorage,
    content: browserContent,
    device: browserDevice,
    haptics: browserHaptics,
    files: browserFiles,
    get NativeSheet() {
      return TrueSheet;
    },
    scheduler: browserScheduler(window, browserContent),
    player: browserPlayer(),
    audioFiles: browserAudioFiles(),
    cipher: browserCipher,
    pictures: browserPictures(),
    locator: browserLocator(navigator.geolocation),
    compass: browserCompass(window),
    prayerTimes: httpTimesSource(),
    shortcuts: null,
  };
}
