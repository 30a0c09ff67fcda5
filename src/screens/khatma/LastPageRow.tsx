import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { ListRow } from '../../components/molecules/ListRow';
import { NumberField } from '../../components/molecules/NumberField';
import { Sheet } from '../../components/organisms/Sheet';
import type { Khatma } from '../../features/khatma/khatma';
import { PAGES } from '../../features/quran';
import { useLocale } from '../../hooks/useLocale';
import { versesLabel } from '../../i18n/labels/rangeLabel';
import { useKhatmaChanges } from './useKhatmaChanges';

/** Marks part of the day's pages, or more than them, or corrects an earlier mark. */
export function LastPageRow({ khatma }: { khatma: Khatma }) {
  const locale = useLocale();
  const { t } = locale;
  const { markUpTo } = useKhatmaChanges(khatma);
  const [open, setOpen] = useState(false);
  const [page, setPage] = useState<number | null>(null);

  function ask() {
    setPage(khatma.startPage + khatma.pagesRead);
    setOpen(true);
  }
  function save() {
    setOpen(false);
    return markUpTo(page!);
  }
  return (
    <>
      <ListRow
        icon={BookmarkCheck}
        title={t('khatma.lastPage.title')}
        hint={t('khatma.lastPage.hint')}
        onPress={ask}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('khatma.lastPage.title')}>
        <NumberField
          label={t('khatma.lastPage.field')}
          hint={page ? versesLabel(locale, PAGES.range(page)) : undefined}
          value={page}
          onChange={setPage}
          min={khatma.startPage}
          max={PAGES.count}
        />
        <Button title={t('common.save')} disabled={page === null || !open} onPress={save} />
      </Sheet>
    </>
  );
}
