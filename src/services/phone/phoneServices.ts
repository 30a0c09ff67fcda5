import { TrueSheet } from '@lodev09/react-native-true-sheet';
import * as notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import * as picker from '@react-native-documents/picker';
import { reloadAppAsync } from 'expo';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import * as keepAwake from 'expo-keep-awake';
import * as localization from 'expo-localization';
import * as mediaLibrary from 'expo-media-library/legacy';
import { openDatabaseAsync } from 'expo-sqlite';
import {
  AccessibilityInfo,
  Appearance,
  DeviceEventEmitter,
  Linking,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import * as fs from 'react-native-fs';
import geolocation from 'react-native-geolocation-service';
import HapticFeedback from 'react-native-haptic-feedback';
import QuickActions from 'react-native-quick-actions';
import QuickCrypto from 'react-native-quick-crypto';
import { accelerometer, magnetometer, setUpdateIntervalForType } from 'react-native-sensors';
import Share from 'react-native-share';
import * as trackPlayer from 'react-native-track-player';
import { captureRef } from 'react-native-view-shot';
import { ASSET_MODULES } from '../../generated/assetModules';
import { systemClock } from '../clock';
import { DATABASE_FILE } from '../database/sqlConnection';
import { createUserDatabase } from '../database/userDatabase';
import { httpTimesSource } from '../prayerTimes/httpTimesSource';
import type { Services } from '../services';
import { notifeeScheduler } from './notifeeScheduler';
import { phoneAudioFiles } from './phoneAudioFiles';
import { phoneCipher } from './phoneCipher';
import { phoneCompass } from './phoneCompass';
import { phoneContent } from './phoneContent';
import { phoneDevice } from './phoneDevice';
import { phoneFiles } from './phoneFiles';
import { phoneHaptics } from './phoneHaptics';
import { phoneLocator } from './phoneLocator';
import { phonePictures } from './phonePictures';
import { phonePlayer } from './phonePlayer';
import { phoneShortcuts } from './phoneShortcuts';
import { verseCopies } from './verseCopies';

export const phoneServices = (): Services => ({
  clock: systemClock(() => localization.getCalendars()[0].timeZone ?? 'UTC'),
  database: createUserDatabase(() => openDatabaseAsync(DATABASE_FILE)),
  keyValue: AsyncStorage,
  content: phoneContent({ Asset, File }, ASSET_MODULES),
  device: phoneDevice({
    accessibility: AccessibilityInfo,
    appearance: Appearance,
    clipboard: Clipboard,
    keepAwake,
    localization,
    splash: BootSplash,
    reload: reloadAppAsync,
  }),
  haptics: phoneHaptics(HapticFeedback),
  files: phoneFiles(picker, fs, QuickCrypto.Buffer),
  NativeSheet: TrueSheet,
  scheduler: notifeeScheduler(notifee, {
    isAndroid: Platform.OS === 'android',
    openAppSettings: () => Linking.openSettings(),
  }),
  player: phonePlayer(
    trackPlayer,
    verseCopies(phoneAudioFiles(fs, `${fs.CachesDirectoryPath}/audio`)),
  ),
  audioFiles: phoneAudioFiles(fs, `${fs.DocumentDirectoryPath}/audio`),
  cipher: phoneCipher(QuickCrypto),
  pictures: phonePictures({ capture: captureRef, fs, photos: mediaLibrary, sheet: Share }),
  locator: phoneLocator({ geolocation, permissions: PermissionsAndroid, system: Platform.OS }),
  // Made on first use, from named imports, so that start-up does not load the sensors and RxJS.
  compass: {
    watch: listener =>
      phoneCompass({ accelerometer, magnetometer, setUpdateIntervalForType }, Platform.OS).watch(
        listener,
      ),
  },
  prayerTimes: httpTimesSource(),
  shortcuts: phoneShortcuts(QuickActions, DeviceEventEmitter),
});
