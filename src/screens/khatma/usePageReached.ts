import { useNavigation, useRoute } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Share } from '../../features/khatma/progress';
import { PAGES } from '../../features/quran';
import { useServices } from '../../hooks/useServices';
import { KHATMA_PLACE, type KhatmaPlace } from '../../services/khatmaPlace';

const queryKey = ['khatmaPlace'];

/**
 * The page at which the mushaf was left when it was opened from this screen, or 0, and the page to
 * read from. Reading goes on where it was left if that is in the share and no mark came since.
 */
export function usePageReached(khatmaId: string, { nextPage, lastPage }: Share) {
  const { keyValue } = useServices();
  const navigation = useNavigation();
  const { key } = useRoute();
  const queries = useQueryClient();
  const left = useQuery({ queryKey, queryFn: () => KHATMA_PLACE.read(keyValue) }).data;

  useEffect(
    () =>
      navigation.addListener('state', ({ data }) => {
        const { routes } = data.state;
        const above = routes[routes.findIndex(route => route.key === key) + 1]?.params ?? {};
        const page = 'page' in above && 'aside' in above ? Number(above.page) : 0;
        if (!PAGES.has(page)) return;
        const place: KhatmaPlace = { khatmaId, page, nextPage };
        queries.setQueryData(queryKey, place);
        void KHATMA_PLACE.write(keyValue, place);
      }),
    [navigation, key, queries, keyValue, khatmaId, nextPage],
  );

  const reached = left?.khatmaId === khatmaId ? left.page : 0;
  const goesOn = left?.nextPage === nextPage && reached > nextPage && reached <= lastPage;
  return { reached, readFrom: goesOn ? reached : nextPage };
}
