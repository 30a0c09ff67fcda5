import BookOpen from 'lucide-react-native/icons/book-open';
import { AppText } from '../../components/atoms/AppText';
import { Column, Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { HeroCard } from '../../components/molecules/HeroCard';
import { OnwardButton } from '../../components/molecules/OnwardButton';
import { JUZ } from '../../features/quran';
import { placeOf, resumePath } from '../../features/reader/position';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';

const BEGINNING = { mode: 'mushaf', surah: 1, ayah: 1 } as const;

export function ResumeHero() {
  const { t, format } = useLocale();
  const saved = useSetting('readingPosition');
  const position = saved ?? BEGINNING;
  return (
    <HeroCard testID="resume" style={{ flexGrow: 1, justifyContent: 'space-between' }}>
      <Row gap="sm">
        <Icon icon={BookOpen} ink="accent" size={18} />
        <AppText variant="overline" ink="muted">
          {t(saved ? 'reader.resume.last' : 'reader.resume.first')}
        </AppText>
      </Row>
      <Column gap="xs">
        <AppText variant="title" ink="heading">
          {format.surah(position.surah)}
        </AppText>
        <AppText variant="small" ink="muted">
          {t('reader.resume.place', { ...placeOf(position), juz: JUZ.of(position) })}
        </AppText>
      </Column>
      <Row>
        <OnwardButton
          title={t(saved ? 'reader.resume.action' : 'reader.resume.start')}
          onPress={() => openPath(resumePath(position.mode, position))}
        />
      </Row>
    </HeroCard>
  );
}
