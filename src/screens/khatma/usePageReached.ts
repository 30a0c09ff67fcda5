import { useNavigation, useRoute } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Share } from '../../features/khatma/progress';
import { PAGES } from '../../features/quran';
import { useServices } from '../../hooks/useServices';
import { KHATMA_PLACE } from '../../services/khatmaPlace';
import { readAside } from '../../store/readAside';

const queryKey = ['khatmaPlace'];

/**
 * The page at which the reader was left when it was opened from this screen, or 0, and the page to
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
      readAside.subscribe(({ routeKey, verse }) => {
        const keys = navigation.getState()?.routes.map(route => route.key) ?? [];
        if (keys[keys.indexOf(key) + 1] !== routeKey) return;
        const place = { khatmaId, page: PAGES.of(verse), nextPage };
        queries.setQueryData(queryKey, place);
        void KHATMA_PLACE.write(keyValue, place);
      }),
    [navigation, key, queries, keyValue, khatmaId, nextPage],
  );

  const reached = left?.khatmaId === khatmaId ? left.page : 0;
  const goesOn = left?.nextPage === nextPage && reached > nextPage && reached <= lastPage;
  return { reached, readFrom: goesOn ? reached : nextPage };
}
