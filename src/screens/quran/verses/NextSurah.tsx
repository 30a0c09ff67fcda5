import { AppText } from '../../../components/atoms/AppText';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { OnwardButton } from '../../../components/molecules/OnwardButton';
import { SURAHS, type VerseRef } from '../../../features/quran';
import { useLocale } from '../../../hooks/useLocale';
import { SPACE } from '../../../theme/metrics';
import { surahFacts } from '../surahFacts';

/** Leads from a surah's last verse to the next surah, and from the last surah to the first. */
export function NextSurah({ after, onOpen }: { after: number; onOpen: (verse: VerseRef) => void }) {
  const locale = useLocale();
  const { t, format } = locale;
  const surah = (after % SURAHS.length) + 1;
  return (
    <HeroCard style={{ margin: SPACE.md, marginVertical: SPACE.xl, alignItems: 'center' }}>
      <AppText variant="overline" ink="accent" align="center">
        {t(surah === 1 ? 'reader.ended' : 'reader.nextSurah')}
      </AppText>
      <AppText variant="title" ink="heading" align="center">
        {format.surah(surah)}
      </AppText>
      <AppText variant="small" ink="muted" align="center">
        {surahFacts(surah, locale)}
      </AppText>
      <OnwardButton
        title={t('reader.readSurah', { name: format.surah(surah) })}
        onPress={() => onOpen({ surah, ayah: 1 })}
      />
    </HeroCard>
  );
}
