import { Button } from '../../../components/atoms/Button';
import { NumberForm } from '../../../components/molecules/NumberForm';
import { Sheet } from '../../../components/organisms/Sheet';
import { PAGES } from '../../../features/quran';
import { useLocale } from '../../../hooks/useLocale';
import { useSheet } from '../../../hooks/useSheet';
import { useTheme } from '../../../theme/useTheme';

type Props = { page: number; onGo: (page: number) => void };

/** The page's number as a pill, which asks for another. */
export function GoToPage({ page, onGo }: Props) {
  const { t, format } = useLocale();
  const { isCramped } = useTheme();
  const sheet = useSheet();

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
        <NumberForm
          label={t('reader.page.number')}
          hintOf={wanted => format.verse(PAGES.range(wanted).from)}
          initial={page}
          min={1}
          max={PAGES.count}
          action={t('reader.page.go')}
          onSubmit={sheet.closing(onGo)}
        />
      </Sheet>
    </>
  );
}
