import BookOpen from 'lucide-react-native/icons/book-open';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { ScriptMarks } from '../../components/molecules/ScriptMarks';
import { QuranText } from '../../components/organisms/QuranText';
import { WHOLE_QURAN, type Step } from '../../features/audio/plan';
import type { SetLine } from '../../features/mushaf';
import { verseIndex } from '../../features/quran/surahs';
import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { loadTranslation } from '../../services/content/quranText';
import { replacePath } from '../../store/navigator';
import { useRecited } from '../../store/recitation';
import { useSetting } from '../../store/settingsStore';

function Underline({ lines }: { lines: SetLine[] }) {
  const recited = useRecited(({ word }) => word);
  return (
    <ScriptMarks
      lines={lines}
      kind="underline"
      testID="heard-word"
      covers={({ word }) => word === recited}
    />
  );
}

export function HeardVerse({ step: { kind, verse } }: { step: Step }) {
  const { t, isRtl } = useLocale();
  const edition = useSetting('translationEdition');
  const { data: meanings } = useContent(
    ['translation', edition],
    content => loadTranslation(content, edition),
    { enabled: !isRtl },
  );
  const shown = kind === 'basmala' ? WHOLE_QURAN.from : verse;

  return (
    <Card>
      <QuranText
        verse={shown}
        align="center"
        medallion={kind !== 'basmala'}
        underlay={lines => <Underline lines={lines} />}
      />
      {!isRtl && meanings && (
        <AppText ink="muted" align="center">
          {meanings[verseIndex(shown)]}
        </AppText>
      )}
      <Button
        compact
        kind="soft"
        icon={BookOpen}
        title={t('audio.read')}
        style={{ alignSelf: 'center' }}
        onPress={() => replacePath(`/quran/verse/${verse.surah}/${verse.ayah}`)}
      />
    </Card>
  );
}
