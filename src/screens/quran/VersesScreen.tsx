import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { Loaded } from '../../components/molecules/Loaded';
import { BadLink } from '../../components/organisms/BadLink';
import { ScreenFrame } from '../../components/organisms/ScreenFrame';
import { surahOf, SURAHS, verseKey, verseOfKey, type VerseRef } from '../../features/quran';
import { useBox } from '../../hooks/useBox';
import { useLocale } from '../../hooks/useLocale';
import { useIsMeaningLoading } from '../../hooks/useMeaning';
import { useParams, useSetParams } from '../../hooks/useParams';
import { useScript } from '../../hooks/useScript';
import { ReaderMenu } from './ReaderMenu';
import { ReadingRoom } from './ReadingRoom';
import { surahFacts } from './surahFacts';
import { useReading, type Following } from './useReading';
import { useVerseSheet } from './useVerseSheet';
import { SurahVerses } from './verses/SurahVerses';

function OpenSurah({ linked }: { linked: VerseRef }) {
  const locale = useLocale();
  const query = useScript();
  const isMeaningLoading = useIsMeaningLoading();
  const [isReady, setReady] = useState(false);
  if (!isReady && !isMeaningLoading) setReady(true);
  const { width, height, onLayout } = useBox();
  const { hold, sheet } = useVerseSheet();
  const setParams = useSetParams();
  const verses = useRef<Following>(null);
  const [ayah, setAyah] = useState(linked.ayah);
  const verse = { surah: linked.surah, ayah };

  const open = useCallback(
    (next: VerseRef) => setParams({ surah: String(next.surah), ayah: String(next.ayah) }),
    [setParams],
  );
  const { switchMode } = useReading({
    mode: 'verse',
    verse,
    isInView: recited => !!verses.current?.isInView(recited),
    bringIntoView: (recited, word) => verses.current?.bringIntoView(recited, word),
  });

  return (
    <ScreenFrame
      title={locale.format.surah(verse.surah)}
      caption={surahFacts(verse.surah, locale)}
      actions={<ReaderMenu mode="verse" verse={verse} onSwitchMode={switchMode} />}
    >
      <View testID="reading-area" onLayout={onLayout} style={{ flex: 1 }}>
        <Loaded query={{ ...query, data: isReady ? query.data : undefined }}>
          {script =>
            width > 0 && (
              <SurahVerses
                ref={verses}
                {...{ ...linked, script, width, height }}
                onHold={hold}
                onOpen={open}
                onReach={setAyah}
              />
            )
          }
        </Loaded>
      </View>
      {sheet}
    </ScreenFrame>
  );
}

/** A surah verse by verse, with its translation and tafsir. `aside=1` leaves Continue alone. */
export function VersesScreen() {
  const { t, format } = useLocale();
  const params = useParams();
  const linked = verseOfKey(`${params.surah}:${params.ayah}`);
  if (linked) {
    return (
      <ReadingRoom>
        <OpenSurah key={verseKey(linked)} linked={linked} />
      </ReadingRoom>
    );
  }
  const surah = verseOfKey(`${params.surah}:1`)?.surah;
  const reason = surah
    ? t('reader.badAyah', { name: format.surah(surah), first: 1, last: surahOf(surah).verses })
    : t('reader.badSurah', { first: 1, last: SURAHS.length });
  return <BadLink reason={reason} />;
}
