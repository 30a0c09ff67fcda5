import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { ListRow } from '../../components/molecules/ListRow';
import { NumberForm } from '../../components/molecules/NumberForm';
import { Sheet } from '../../components/organisms/Sheet';
import type { Khatma } from '../../features/khatma/khatma';
import { PAGES } from '../../features/quran';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { versesLabel } from '../../i18n/labels/rangeLabel';
import { useKhatmaChanges } from './useKhatmaChanges';

/** Marks part of the day's pages, or more than them, or corrects an earlier mark. */
export function LastPageRow({ khatma }: { khatma: Khatma }) {
  const locale = useLocale();
  const { t } = locale;
  const { markUpTo } = useKhatmaChanges(khatma);
  const sheet = useSheet();

  return (
    <>
      <ListRow
        icon={BookmarkCheck}
        title={t('khatma.lastPage.title')}
        hint={t('khatma.lastPage.hint')}
        onPress={sheet.show}
      />
      <Sheet {...sheet.props} title={t('khatma.lastPage.title')}>
        <NumberForm
          label={t('khatma.lastPage.field')}
          hintOf={page => versesLabel(locale, PAGES.range(page))}
          initial={khatma.startPage + khatma.pagesRead}
          min={khatma.startPage}
          max={PAGES.count}
          action={t('common.save')}
          onSubmit={sheet.closing(markUpTo)}
        />
      </Sheet>
    </>
  );
}
