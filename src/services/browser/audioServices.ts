import type { AudioServices } from '../groups/audio';
import { browserAudioFiles } from './browserAudioFiles';
import { browserPlayer } from './browserPlayer';

export const audioServices = (): AudioServices => ({
  player: browserPlayer(),
  audioFiles: browserAudioFiles(),
});
