import BookOpen from 'lucide-react-native/icons/book-open';
import { ListRow } from '../../components/molecules/ListRow';
import { PAGES, verseKey } from '../../features/quran';
import type { MushafPlace } from '../../features/search/namedPlaces';
import { firstVerseOf } from '../../features/search/places';
import { useLocale } from '../../hooks/useLocale';
import { useVersePath } from '../../hooks/useVersePath';
import type { Locale } from '../../i18n/locale';
import { openPath } from '../../store/navigator';

export function useOpenPlace() {
  const pathOf = useVersePath();
  return (place: MushafPlace) =>
    openPath(place.kind === 'page' ? `/quran/page/${place.number}` : pathOf(firstVerseOf(place)));
}

export function describePlace({ t, format }: Locale, place: MushafPlace) {
  const first = firstVerseOf(place);
  const verse = format.verse(first);
  const page = t('common.page', { page: PAGES.of(first) });
  switch (place.kind) {
    case 'verse':
      return place.passage
        ? { title: t(`search.passages.${place.passage}`), hint: verse }
        : { title: verse, hint: page };
    case 'surah':
      return { title: t('common.surah', { name: format.surah(place.number) }), hint: page };
    case 'page':
      return { title: page, hint: verse };
    case 'juz':
      return {
        title: t('common.juz', { juz: place.number }),
        hint: format.facts(verse, t('search.madinahDivision')),
      };
    case 'hizb':
      return { title: t('reader.page.hizb', { hizb: place.number }), hint: verse };
  }
}

export function PlaceRow({ place }: { place: MushafPlace }) {
  const openPlace = useOpenPlace();
  return (
    <ListRow
      {...describePlace(useLocale(), place)}
      tone="gold"
      icon={BookOpen}
      testID={`${place.kind}-${place.kind === 'verse' ? verseKey(place.verse) : place.number}`}
      onPress={() => openPlace(place)}
    />
  );
}
