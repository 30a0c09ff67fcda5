import { TrueSheet } from '@lodev09/react-native-true-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { enableScreens } from 'react-native-screens';
import { systemClock } from '../clock';
import { createUserDatabase } from '../database/userDatabase';
import type { Services } from '../services';
import { browserContent, declareFonts } from './browserContent';
import { connectInBrowser } from './browserDatabase';
import { browserDevice, browserHaptics } from './browserDevice';
import { browserFiles } from './browserFiles';
import { alertsServices } from './alertsServices';
import { audioServices } from './audioServices';
import { backupServices } from './backupServices';
import { cardsServices } from './cardsServices';
import { placeServices } from './placeServices';
import { prayerServices } from './prayerServices';
import { shellServices } from './shellServices';

export function browserServices(): Services {
  declareFonts();
  // Without this, a browser keeps hidden tabs within the keyboard's reach.
  enableScreens();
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
    ...alertsServices(),
    ...audioServices(),
    ...backupServices(),
    ...cardsServices(),
    ...placeServices(),
    ...prayerServices(),
    ...shellServices(),
  };
}
