import type { Citation } from '../../../features/texts';
import { useLocale } from '../../../hooks/useLocale';
import { sourceLabel } from '../../../i18n/labels/sourceLabel';
import { AppText } from '../../atoms/AppText';

type Props = { sources: Citation[]; align?: 'start' | 'center' };

export function SourceNote({ sources, align }: Props) {
  const locale = useLocale();
  return (
    <AppText variant="caption" ink="muted" align={align} testID="source-note">
      {sourceLabel(locale, ...sources)}
    </AppText>
  );
}
