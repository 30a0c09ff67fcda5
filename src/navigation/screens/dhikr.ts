import { AzkarScreen } from '../../screens/azkar/AzkarScreen';
import { SessionScreen } from '../../screens/azkar/SessionScreen';
import { DuasScreen } from '../../screens/duas/DuasScreen';
import { MyDuasScreen } from '../../screens/duas/MyDuasScreen';
import { WriteDuaScreen } from '../../screens/duas/WriteDuaScreen';
import { NamesScreen } from '../../screens/names/NamesScreen';
import { BuilderScreen } from '../../screens/tasbih/BuilderScreen';
import { ProgramsScreen } from '../../screens/tasbih/ProgramsScreen';
import { TasbihScreen } from '../../screens/tasbih/TasbihScreen';
import { AddToWirdScreen } from '../../screens/wird/AddToWirdScreen';
import { WirdScreen } from '../../screens/wird/WirdScreen';
import { WorshipScreen } from '../../screens/worship/WorshipScreen';
import type { ScreenMap } from '../screenMap';

export const DHIKR_SCREENS: ScreenMap = {
  '/worship': { tab: 'worship', screen: () => WorshipScreen },
  '/wird': { tab: 'worship', screen: () => WirdScreen },
  '/wird/add': { tab: 'worship', screen: () => AddToWirdScreen },
  '/azkar': { tab: 'worship', screen: () => AzkarScreen },
  '/azkar/:category': { tab: 'worship', screen: () => SessionScreen },
  '/tasbih': { tab: 'worship', screen: () => TasbihScreen },
  '/tasbih/programs': { tab: 'worship', screen: () => ProgramsScreen },
  '/tasbih/builder': { tab: 'worship', screen: () => BuilderScreen },
  '/names': { tab: 'worship', screen: () => NamesScreen },
  '/duas': { tab: 'worship', screen: () => DuasScreen },
  '/duas/mine': { tab: 'worship', screen: () => MyDuasScreen },
  '/duas/write': { tab: 'worship', screen: () => WriteDuaScreen },
};
