import { useCallback, useEffect, useRef, useState } from 'react';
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

function OpenSurah({ linked, at }: { linked: VerseRef; at: number }) {
  const locale = useLocale();
  const query = useScript();
  const isMeaningLoading = useIsMeaningLoading();
  const [isReady, setReady] = useState(false);
  if (!isReady && !isMeaningLoading) setReady(true);
  const { width, height, onLayout } = useBox();
  const { hold, sheet } = useVerseSheet();
  const setParams = useSetParams();
  const verses = useRef<Following>(null);
  const [ayah, setAyah] = useState(at);
  const verse = { surah: linked.surah, ayah };

  // The address keeps the place, so that a reload neither loses it nor takes Continue back.
  useEffect(() => {
    if (ayah !== at) setParams({ at: ayah === linked.ayah ? undefined : String(ayah) });
  }, [ayah, at, linked.ayah, setParams]);

  const open = useCallback(
    (next: VerseRef) =>
      setParams({ surah: String(next.surah), ayah: String(next.ayah), at: undefined }),
    [setParams],
  );
  const { switchMode } = useReading({
    mode: 'verse',
    verse,
    isInView: (recited, word) => !!verses.current?.isInView(recited, word),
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
                topAyah={ayah}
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

/** A surah verse by verse, with its translation and tafsir. `at` is the verse scrolled to. */
export function VersesScreen() {
  const { t, format } = useLocale();
  const params = useParams();
  const linked = verseOfKey(`${params.surah}:${params.ayah}`);
  if (linked) {
    const { ayah } = verseOfKey(`${linked.surah}:${params.at}`) ?? linked;
    return (
      <ReadingRoom>
        <OpenSurah key={verseKey(linked)} linked={linked} at={ayah} />
      </ReadingRoom>
    );
  }
  const surah = verseOfKey(`${params.surah}:1`)?.surah;
  const reason = surah
    ? t('reader.badAyah', { name: format.surah(surah), first: 1, last: surahOf(surah).verses })
    : t('reader.badSurah', { first: 1, last: SURAHS.length });
  return <BadLink reason={reason} />;
}
