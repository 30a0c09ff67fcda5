import BookOpen from 'lucide-react-native/icons/book-open';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Plane from 'lucide-react-native/icons/plane';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';

export const ACTIVITY_ICONS = {
  adhkar: SunMoon,
  surah: BookOpen,
  tasbih: CircleDotDashed,
  dua: HandHeart,
};

export const AZKAR_ICONS = {
  morning: Sun,
  evening: Sunset,
  'after-prayer': Sparkles,
  sleep: MoonStar,
  waking: Sunrise,
  travel: Plane,
};
