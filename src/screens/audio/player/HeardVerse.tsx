import BookOpen from 'lucide-react-native/icons/book-open';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { VerseTranslation } from '../../../components/organisms/quran/VerseMeaning';
import { QuranText } from '../../../components/organisms/script/QuranText';
import { RecitedMark } from '../../../components/organisms/script/RecitedMark';
import type { Step } from '../../../features/audio/plan';
import { BASMALA } from '../../../features/quran';
import { useLocale } from '../../../hooks/useLocale';
import { useVersePath } from '../../../hooks/useVersePath';
import { replacePath } from '../../../store/navigator';

export function HeardVerse({ step: { kind, verse } }: { step: Step }) {
  const { t, isRtl } = useLocale();
  const pathOf = useVersePath();
  const shown = kind === 'basmala' ? BASMALA : verse;

  return (
    <Card>
      <QuranText
        verse={shown}
        align="center"
        medallion={kind !== 'basmala'}
        underlay={lines => <RecitedMark lines={lines} />}
      />
      {!isRtl && <VerseTranslation verse={shown} />}
      <Button
        compact
        kind="soft"
        icon={BookOpen}
        title={t('audio.read')}
        style={{ alignSelf: 'center' }}
        onPress={() => replacePath(pathOf(verse))}
      />
    </Card>
  );
}
