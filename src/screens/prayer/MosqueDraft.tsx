import { useMemo } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Screen } from '../../components/organisms/Screen';
import type { Place } from '../../features/place/settings';
import { firstUnlikelyDay, withImport } from '../../features/prayer/mosque/importing';
import type { Day } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import { saveWithUndo, useSetting } from '../../store/settingsStore';
import { MosquePreview } from './MosquePreview';
import { MosqueSummary } from './MosqueSummary';
import type { Draft } from './useMosqueImport';

type Props = { draft: Draft; place: Place; today: Day; onDone: () => void };

/** A file as it was read, with anything doubtful in it, before it replaces a single time. */
export function MosqueDraft({ draft, place, today, onDone }: Props) {
  const { t, format } = useLocale();
  const stored = useSetting('mosqueTable');
  const { days, fileName, isYearAssumed, endsSuhoorEarlier } = draft;
  const unlikely = useMemo(() => firstUnlikelyDay(days, place), [days, place]);

  async function accept() {
    const mosqueTable = withImport(stored, draft, place);
    if (await saveWithUndo({ mosqueTable }, t('prayer.mosque.imported'))) onDone();
  }

  return (
    <Screen
      title={t('prayer.mosque.preview')}
      caption={t('prayer.mosque.previewHint')}
      onBack={onDone}
      footer={<Button title={t('prayer.mosque.accept')} onPress={accept} />}
    >
      <MosqueSummary fileName={fileName} days={days} />
      {unlikely && <Notice message={t('prayer.mosque.unlikely', { day: format.day(unlikely) })} />}
      {isYearAssumed && <Notice message={t('prayer.mosque.yearAssumed')} />}
      {endsSuhoorEarlier && <Notice message={t('prayer.mosque.earlierSuhoor')} />}
      {days.at(-1)!.day < today && <Notice message={t('prayer.mosque.expired')} />}
      <MosquePreview days={days} today={today} />
    </Screen>
  );
}
