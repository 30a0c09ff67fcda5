import Headphones from 'lucide-react-native/icons/headphones';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { IconButton } from '../../components/atoms/IconButton';
import { Grid } from '../../components/molecules/Grid';
import { Sheet } from '../../components/organisms/Sheet';
import type { VerseRange } from '../../features/quran';
import { useLocale } from '../../hooks/useLocale';
import { versesLabel } from '../../i18n/labels/rangeLabel';
import { playRange } from '../../store/audio/recitationStore';

const ROUNDS = [3, 5, 10, 20];

export function ListenButton({ verses }: { verses: VerseRange }) {
  const locale = useLocale();
  const { t } = locale;
  const [open, setOpen] = useState(false);
  const name = versesLabel(locale, verses);

  function play(rounds: number) {
    setOpen(false);
    playRange(verses, { rounds });
  }
  return (
    <>
      <IconButton
        icon={Headphones}
        label={`${t('hifz.listen.title')}: ${name}`}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('hifz.listen.title')}
        caption={name}
      >
        <Grid phone={2}>
          {ROUNDS.map(count => (
            <Button
              key={count}
              kind="soft"
              title={t('common.times', { count })}
              onPress={() => play(count)}
            />
          ))}
        </Grid>
        <Button title={t('hifz.listen.endless')} onPress={() => play(Infinity)} />
      </Sheet>
    </>
  );
}
