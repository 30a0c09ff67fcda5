import { pretendAudioFiles } from '../../dev/standIns/pretendAudioFiles';
import { likelyLength, silentPlayer } from '../../dev/standIns/silentPlayer';

export const audioServices = () => ({
  player: silentPlayer(likelyLength),
  audioFiles: pretendAudioFiles(),
});
