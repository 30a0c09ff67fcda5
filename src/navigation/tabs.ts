import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Sunrise from 'lucide-react-native/icons/sunrise';

export const TABS = [
  { name: 'today', root: '/', icon: Sunrise },
  { name: 'quran', root: '/quran', icon: BookOpen },
  { name: 'worship', root: '/worship', icon: LayoutGrid },
  { name: 'qibla', root: '/qibla', icon: Compass },
  { name: 'settings', root: '/settings', icon: Settings },
] as const;

export type TabName = (typeof TABS)[number]['name'];

export const rootOfTab = (name: string) => TABS.find(tab => tab.name === name)!.root;
