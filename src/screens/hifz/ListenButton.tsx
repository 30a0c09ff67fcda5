import Headphones from 'lucide-react-native/icons/headphones';
import { Button } from '../../components/atoms/Button';
import { IconButton } from '../../components/atoms/IconButton';
import { Grid } from '../../components/molecules/Grid';
import { Sheet } from '../../components/organisms/Sheet';
import type { VerseRange } from '../../features/quran';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { versesLabel } from '../../i18n/labels/rangeLabel';
import { playRange } from '../../store/audio/recitationStore';

const ROUNDS = [3, 5, 10, 20];

export function ListenButton({ verses }: { verses: VerseRange }) {
  const locale = useLocale();
  const { t } = locale;
  const sheet = useSheet();
  const name = versesLabel(locale, verses);
  const play = sheet.closing((rounds: number) => playRange(verses, { rounds }));

  return (
    <>
      <IconButton
        icon={Headphones}
        label={`${t('hifz.listen.title')}: ${name}`}
        onPress={sheet.show}
      />
      <Sheet {...sheet.props} title={t('hifz.listen.title')} caption={name}>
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
