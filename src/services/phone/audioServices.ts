import * as fs from 'react-native-fs';
import * as trackPlayer from 'react-native-track-player';
import type { AudioServices } from '../groups/audio';
import { phoneAudioFiles } from './phoneAudioFiles';
import { phonePlayer } from './phonePlayer';
import { verseCopies } from './verseCopies';

export const audioServices = (): AudioServices => ({
  player: phonePlayer(
    trackPlayer,
    verseCopies(phoneAudioFiles(fs, `${fs.CachesDirectoryPath}/audio`)),
  ),
  audioFiles: phoneAudioFiles(fs, `${fs.DocumentDirectoryPath}/audio`),
});
