import { AudioScreen } from '../../screens/audio/AudioScreen';
import { DownloadsScreen } from '../../screens/audio/DownloadsScreen';
import { PlayerScreen } from '../../screens/audio/PlayerScreen';
import { RadioScreen } from '../../screens/audio/RadioScreen';
import { RecitersScreen } from '../../screens/audio/RecitersScreen';
import type { ScreenMap } from '../screenMap';

export const AUDIO_SCREENS: ScreenMap = {
  '/audio': { tab: 'worship', screen: () => AudioScreen },
  '/audio/downloads': { tab: 'worship', screen: () => DownloadsScreen },
  '/audio/player': { tab: 'worship', screen: () => PlayerScreen, fullScreen: true },
  '/audio/reciters': { tab: 'worship', screen: () => RecitersScreen },
  '/radio': { tab: 'worship', screen: () => RadioScreen },
};
