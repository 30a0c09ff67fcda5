import type { AudioFiles } from '../audio/audioFiles';
import type { AudioPlayer } from '../audio/audioPlayer';

export type AudioServices = { player: AudioPlayer; audioFiles: AudioFiles };
