import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gem from 'lucide-react-native/icons/gem';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Headphones from 'lucide-react-native/icons/headphones';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Image from 'lucide-react-native/icons/image';
import MoonStar from 'lucide-react-native/icons/moon-star';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Radio from 'lucide-react-native/icons/radio';
import { Grid } from '../../components/molecules/Grid';
import { Section } from '../../components/molecules/Section';
import { Tile } from '../../components/molecules/Tile';
import { AzkarSuggestion } from '../../components/organisms/dhikr/AzkarSuggestion';
import { WirdProgress } from '../../components/organisms/dhikr/WirdProgress';
import { Screen } from '../../components/organisms/Screen';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { ACTIVITY_ICONS } from '../../theme/activityIcons';
import { CalendarTile } from './CalendarTile';

const TOOLS = {
  azkar: { icon: ACTIVITY_ICONS.adhkar, path: '/azkar' },
  tasbih: { icon: ACTIVITY_ICONS.tasbih, path: '/tasbih' },
  duas: { icon: ACTIVITY_ICONS.dua, path: '/duas' },
  mine: { icon: NotebookPen, path: '/duas/mine' },
  names: { icon: Gem, path: '/names' },
  salawat: { icon: BellRing, path: '/salawat' },
  tracker: { icon: CalendarCheck, path: '/prayer/tracker' },
  ramadan: { icon: MoonStar, path: '/prayer/ramadan' },
  audio: { icon: Headphones, path: '/audio' },
  radio: { icon: Radio, path: '/radio' },
  learn: { icon: GraduationCap, path: '/learn' },
  cards: { icon: Image, path: '/cards' },
} as const;

function Tools({ names, wide }: { names: (keyof typeof TOOLS)[]; wide: number }) {
  const { t } = useLocale();
  return (
    <Grid phone={2} wide={wide}>
      {names.map(name => (
        <Tile
          key={name}
          icon={TOOLS[name].icon}
          title={t(`worship.tools.${name}.title`)}
          hint={t(`worship.tools.${name}.hint`)}
          onPress={() => openPath(TOOLS[name].path)}
        />
      ))}
    </Grid>
  );
}

export function WorshipScreen() {
  const { t } = useLocale();
  return (
    <Screen isTabRoot title={t('worship.title')} accent={t('worship.accent')}>
      <Grid gap="lg">
        <AzkarSuggestion hero />
        <WirdProgress />
      </Grid>
      <Section title={t('worship.remember')}>
        <Tools names={['azkar', 'tasbih', 'duas', 'mine', 'names', 'salawat']} wide={3} />
      </Section>
      <Section title={t('worship.days')}>
        <Grid>
          <CalendarTile />
          <Tools names={['tracker', 'ramadan']} wide={2} />
        </Grid>
      </Section>
      <Section title={t('worship.more')}>
        <Tools names={['audio', 'radio', 'learn', 'cards']} wide={4} />
      </Section>
    </Screen>
  );
}
