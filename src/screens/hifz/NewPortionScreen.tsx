import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Flex';
import { Grid } from '../../components/molecules/Grid';
import { HeroCard } from '../../components/molecules/HeroCard';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { Screen } from '../../components/organisms/Screen';
import { byPage } from '../../features/hifz/pages';
import { newPortion } from '../../features/hifz/revision';
import { PAGES, runsForward, verseIndex } from '../../features/quran';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useWrite } from '../../hooks/useRecords';
import { useReturnTo } from '../../hooks/useReturnTo';
import { pagesLabel, versesLabel } from '../../i18n/labels/rangeLabel';
import { addPortions } from '../../services/records/hifzRecords';
import { showToast } from '../../store/toastStore';
import { chosenVerses, FIRST_CHOICE, PortionFields } from './PortionFields';

export function NewPortionScreen() {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const write = useWrite();
  const showList = useReturnTo('/hifz');
  const [choice, setChoice] = useState(FIRST_CHOICE);
  const [isSplit, setSplit] = useState(false);
  const chosen = chosenVerses(choice);
  const verses = chosen && runsForward(chosen) ? chosen : null;
  const pages = verses ? byPage(verses) : [];

  async function add() {
    const portions = (isSplit ? pages : [verses!]).map(part => newPortion(uuid(), part, today));
    let count = 0;
    if (!(await write(async records => (count = await addPortions(records, portions))))) return;
    showToast(count > 0 ? t('hifz.form.added', { count }) : t('hifz.form.duplicate'));
    if (count > 0) showList();
  }

  return (
    <Screen title={t('hifz.form.title')}>
      <Grid gap="xl">
        <Column gap="lg">
          <PortionFields
            choice={choice}
            onChange={changes => setChoice({ ...choice, ...changes })}
          />
          {pages.length > 1 && (
            <SwitchRow
              tone="panel"
              title={t('hifz.form.split')}
              hint={t('hifz.form.splitHint')}
              value={isSplit}
              onChange={setSplit}
            />
          )}
        </Column>
        <HeroCard gap="lg" testID="portion-preview">
          <Column gap="xs" aria-live="polite">
            <AppText variant={verses ? 'section' : 'body'} ink="heading">
              {verses
                ? versesLabel(locale, verses)
                : t(chosen ? 'hifz.form.backwards' : 'hifz.form.incomplete')}
            </AppText>
            {verses && (
              <AppText variant="small" ink="muted">
                {t('hifz.form.size', {
                  verses: t('common.verses', {
                    count: verseIndex(verses.to) - verseIndex(verses.from) + 1,
                  }),
                  pages: pagesLabel(locale, PAGES.of(verses.from), PAGES.of(verses.to)),
                })}
              </AppText>
            )}
          </Column>
          <Button kind="gold" title={t('common.add')} disabled={!verses} onPress={add} />
        </HeroCard>
      </Grid>
    </Screen>
  );
}
