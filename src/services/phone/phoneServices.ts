import { TrueSheet } from '@lodev09/react-native-true-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { reloadAppAsync } from 'expo';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import * as keepAwake from 'expo-keep-awake';
import * as localization from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import * as fs from 'react-native-fs';
import * as picker from '@react-native-documents/picker';
import HapticFeedback from 'react-native-haptic-feedback';
import { ASSET_MODULES } from '../../generated/assetModules';
import { systemClock } from '../clock';
import { DATABASE_FILE } from '../database/sqlConnection';
import { createUserDatabase } from '../database/userDatabase';
import type { Services } from '../services';
import { phoneContent } from './phoneContent';
import { phoneDevice } from './phoneDevice';
import { phoneFiles } from './phoneFiles';
import { phoneHaptics } from './phoneHaptics';
import { alertsServices } from './alertsServices';
import { audioServices } from './audioServices';
import { backupServices } from './backupServices';
import { cardsServices } from './cardsServices';
import { placeServices } from './placeServices';
import { prayerServices } from './prayerServices';
import { shellServices } from './shellServices';

export const phoneServices = (): Services => ({
  clock: systemClock(() => localization.getCalendars()[0].timeZone ?? 'UTC'),
  database: createUserDatabase(() => openDatabaseAsync(DATABASE_FILE)),
  keyValue: AsyncStorage,
  content: phoneContent({ Asset, File }, ASSET_MODULES),
  device: phoneDevice({
    appearance: Appearance,
    clipboard: Clipboard,
    keepAwake,
    localization,
    splash: BootSplash,
    reload: reloadAppAsync,
  }),
  haptics: phoneHaptics(HapticFeedback),
  files: phoneFiles(picker, fs),
  NativeSheet: TrueSheet,
  ...alertsServices(),
  ...audioServices(),
  ...backupServices(),
  ...cardsServices(),
  ...placeServices(),
  ...prayerServices(),
  ...shellServices(),
});
