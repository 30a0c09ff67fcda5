import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { Button } from '../../components/atoms/Button';
import { BadLink } from '../../components/organisms/BadLink';
import { VersePicker } from '../../components/organisms/quran/VersePicker';
import { Screen } from '../../components/organisms/Screen';
import { WaitingScreen } from '../../components/organisms/WaitingScreen';
import { verseOfKey, type VerseRef } from '../../features/quran';
import { useLocale } from '../../hooks/useLocale';
import { useParams, useSetParams } from '../../hooks/useParams';
import { useRecords } from '../../hooks/useRecords';
import { readReflection, readThemeGroups } from '../../services/records/reflectionRecords';
import { ReflectionEditor } from './ReflectionEditor';
import { VersePanel } from './VersePanel';

function VerseChoice() {
  const { t } = useLocale();
  const setParams = useSetParams();
  const [verse, setVerse] = useState<VerseRef | null>({ surah: 1, ayah: 1 });
  return (
    <Screen narrow title={t('reflections.editor.title')} caption={t('reflections.chooseVerse')}>
      <VersePicker value={verse} onChange={setVerse} />
      <Button
        title={t('common.next')}
        disabled={!verse}
        onPress={() => setParams({ surah: String(verse!.surah), ayah: String(verse!.ayah) })}
      />
      {verse && <VersePanel verse={verse} />}
    </Screen>
  );
}

/** Reads once, and never from the cache: an editor that began on stale text would store it. */
function Opened({ verse, onStale }: { verse: VerseRef | null; onStale: () => void }) {
  const { t } = useLocale();
  const params = useParams();
  const [ownId] = useState(() => uuid());
  const [id] = useState(params.id ?? ownId);
  const query = useRecords(['reflectionDraft', ownId], [], async records => ({
    stored: await readReflection(records, id),
    known: (await readThemeGroups(records)).flatMap(group => group.spellings.slice(0, 1)),
  }));

  if (!query.data) {
    return <WaitingScreen title={t('reflections.editor.title')} reads={[query]} />;
  }
  const { stored, known } = query.data;
  const start = stored ?? (verse && { id: ownId, ...verse, text: '', themes: [] });
  if (!start)
    return <BadLink reason={t(params.id ? 'reflections.gone' : 'reflections.badVerse')} />;
  return <ReflectionEditor start={start} isNew={!stored} known={known} onStale={onStale} />;
}

export function WriteReflectionScreen() {
  const { id, surah, ayah } = useParams();
  const [opening, setOpening] = useState(0);
  if (!id && !surah && !ayah) return <VerseChoice />;
  const key = `${surah}:${ayah}`;
  // A new reflection adds its id to the address as it is written, which must not reopen it.
  return (
    <Opened
      key={`${surah ? key : id} ${opening}`}
      onStale={() => setOpening(opening + 1)}
      verse={verseOfKey(key)}
    />
  );
}
