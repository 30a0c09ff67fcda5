import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Grid } from '../../components/molecules/Grid';
import { Notice } from '../../components/molecules/Notice';
import { WithTimetable, type Located } from '../../components/organisms/prayer/WithTimetable';
import { Screen } from '../../components/organisms/Screen';
import { holdsAt, mosqueDays, siteOf } from '../../features/prayer/mosque/mosqueTable';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { saveSettings, saveWithUndo, useSetting } from '../../store/settingsStore';
import { MosqueDraft } from './MosqueDraft';
import { MosquePreview } from './MosquePreview';
import { MosqueSummary } from './MosqueSummary';
import { useMosqueImport } from './useMosqueImport';

function Mosque({ timetable, place }: Located) {
  const { t } = useLocale();
  const today = useToday(timetable.zone);
  const table = useSetting('mosqueTable');
  const days = useMemo(() => (table ? mosqueDays(table) : []), [table]);
  const { draft, refusal, pick, discard } = useMosqueImport(today);
  const scroller = useRef<ScrollView>(null);

  async function choose() {
    await pick();
    // With large text, a refusal would stand out of sight above the button.
    scroller.current?.scrollTo({ y: 0, animated: false });
  }
  if (draft) return <MosqueDraft draft={draft} place={place} today={today} onDone={discard} />;

  const remove = () => saveWithUndo({ mosqueTable: null }, t('prayer.mosque.removed'));

  return (
    <Screen title={t('prayer.mosque.title')} narrow={days.length === 0} scrollRef={scroller}>
      {refusal && <Notice tone="danger" title={t('prayer.mosque.refused')} message={refusal} />}
      {table && days.length > 0 ? (
        <>
          <MosqueSummary fileName={table.fileName} days={days} />
          {!holdsAt(table, place) && (
            <Notice
              message={t('prayer.mosque.away')}
              action={{
                title: t('prayer.mosque.useHere'),
                onPress: () => saveSettings({ mosqueTable: { ...table, site: siteOf(place) } }),
              }}
            />
          )}
          {days.at(-1)!.day < today && <Notice message={t('prayer.mosque.expired')} />}
          <Grid>
            <Button title={t('prayer.mosque.add')} onPress={choose} />
            <Button kind="danger" title={t('prayer.mosque.remove')} onPress={remove} />
          </Grid>
          <MosquePreview key={days.length} days={days} today={today} />
        </>
      ) : (
        <EmptyState
          icon={FileSpreadsheet}
          title={t('prayer.mosque.emptyTitle')}
          message={t('prayer.mosque.emptyMessage')}
          action={{ title: t('prayer.mosque.choose'), onPress: choose }}
        />
      )}
      <Notice
        tone="panel"
        title={t('prayer.mosque.formatTitle')}
        message={t('prayer.mosque.format')}
      />
    </Screen>
  );
}

export function MosqueScreen() {
  return <WithTimetable title={useLocale().t('prayer.mosque.title')} screen={Mosque} />;
}
