import type { LucideIcon } from 'lucide-react-native';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/useTheme';
import { Grid } from './Grid';
import { ListRow } from './ListRow';
import { Section } from './Section';
import { Tile } from './Tile';

type Point = { icon: LucideIcon; title: string; hint: string };

/** A few points that explain a feature to someone who has not used it yet. */
export function HowItWorks({ points }: { points: Point[] }) {
  const { t } = useLocale();
  const Shape = useTheme().isWide ? Tile : ListRow;
  return (
    <Section title={t('common.howItWorks')}>
      <Grid wide={points.length}>
        {points.map(point => (
          <Shape key={point.title} tone="panel" {...point} />
        ))}
      </Grid>
    </Section>
  );
}
