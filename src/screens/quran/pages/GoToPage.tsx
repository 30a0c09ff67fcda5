import { useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { NumberField } from '../../../components/molecules/NumberField';
import { Sheet } from '../../../components/organisms/Sheet';
import { PAGES } from '../../../features/quran';
import { useLocale } from '../../../hooks/useLocale';
import { useTheme } from '../../../theme/useTheme';
import { useSheet } from '../../../hooks/useSheet';

type Props = { page: number; onGo: (page: number) => void };

function PageForm({ page, onGo }: Props) {
  const { t, format } = useLocale();
  const [wanted, setWanted] = useState<number | null>(page);
  const go = () => wanted && onGo(wanted);
  return (
    <>
      <NumberField
        label={t('reader.page.number')}
        hint={wanted ? format.verse(PAGES.range(wanted).from) : undefined}
        value={wanted}
        onChange={setWanted}
        onSubmitEditing={go}
        min={1}
        max={PAGES.count}
      />
      <Button title={t('reader.page.go')} disabled={!wanted} onPress={go} />
    </>
  );
}

/** The page's number as a pill, which asks for another. */
export function GoToPage({ page, onGo }: Props) {
  const { t, format } = useLocale();
  const { isCramped } = useTheme();
  const sheet = useSheet();
  function go(wanted: number) {
    sheet.close();
    onGo(wanted);
  }
  return (
    <>
      <Button
        compact
        kind="soft"
        title={isCramped ? format.digits(page) : t('common.page', { page })}
        label={t('reader.page.goToFrom', { page })}
        onPress={sheet.show}
      />
      <Sheet {...sheet.props} title={t('reader.page.goTo')}>
        <PageForm page={page} onGo={go} />
      </Sheet>
    </>
  );
}
