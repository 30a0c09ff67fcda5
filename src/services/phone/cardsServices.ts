import * as MediaLibrary from 'expo-media-library/legacy';
import * as FileSystem from 'react-native-fs';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { CardsServices } from '../groups/cards';
import { phonePictures } from './phonePictures';

export const cardsServices = (): CardsServices => ({
  pictures: phonePictures({
    capture: captureRef,
    fs: FileSystem,
    photos: MediaLibrary,
    sheet: Share,
  }),
});
