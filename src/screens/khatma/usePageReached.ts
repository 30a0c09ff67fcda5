import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { PAGES } from '../../features/quran';

/** The page at which the mushaf was left, when it was opened from this screen. Otherwise 0. */
export function usePageReached(): number {
  const navigation = useNavigation();
  const { key } = useRoute();
  const [reached, setReached] = useState(0);

  useEffect(
    () =>
      navigation.addListener('state', ({ data }) => {
        const { routes } = data.state;
        const above = routes[routes.findIndex(route => route.key === key) + 1]?.params ?? {};
        const page = 'page' in above && 'aside' in above ? Number(above.page) : 0;
        if (PAGES.has(page)) setReached(page);
      }),
    [navigation, key],
  );
  return reached;
}
