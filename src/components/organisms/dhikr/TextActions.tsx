import Copy from 'lucide-react-native/icons/copy';
import Image from 'lucide-react-native/icons/image';
import { withQuery, type AppPath } from '../../../features/links';
import type { Remembrance } from '../../../features/texts';
import { useCopy } from '../../../hooks/useCopy';
import { useLocale } from '../../../hooks/useLocale';
import { sourceLabel } from '../../../i18n/labels/sourceLabel';
import type { Locale } from '../../../i18n/locale';
import { openPath } from '../../../store/navigator';
import { Button } from '../../atoms/Button';
import { Row } from '../../atoms/Flex';

export type Shareable = { plainText: string; cardPath: AppPath };

export const shareableText = (locale: Locale, text: Remembrance): Shareable => ({
  plainText: [
    text.basmala,
    text.arabic,
    locale.language === 'en' && text.english,
    sourceLabel(locale, text.source),
  ]
    .filter(Boolean)
    .join('\n'),
  cardPath: withQuery('/cards', { text: text.id }),
});

/** `run` lets a sheet put an action off until it has closed. */
type Props = Shareable & { run?: (action: () => unknown) => unknown };

export function TextActions({ plainText, cardPath, run = action => action() }: Props) {
  const { t } = useLocale();
  const copy = useCopy();
  return (
    <Row wrap gap="sm" justify="center">
      <Button
        compact
        kind="soft"
        icon={Copy}
        title={t('common.copy')}
        onPress={() => run(() => copy(plainText))}
      />
      <Button
        compact
        kind="soft"
        icon={Image}
        title={t('dhikr.makeCard')}
        onPress={() => run(() => openPath(cardPath))}
      />
    </Row>
  );
}
