import { useMemo, useState } from 'react';
import { duaOfDay } from '../../features/dhikr/duaOfDay';
import { duaSearch } from '../../features/dhikr/textSearch';
import type { Dua, DuaCollection } from '../../features/texts';
import { useToday } from '../../hooks/useClock';
import { useParams, useSetParams } from '../../hooks/useParams';
import { useWrite } from '../../hooks/useRecords';
import { setFavouriteDua } from '../../services/records/duaRecords';

const NO_FILTER = { query: '', topic: '', onlyFavourites: false };

/** The cards that pass the filter, and the one on top. That one is named in the address. */
export function useDeck(collection: DuaCollection, favourites: string[]) {
  const params = useParams();
  const setParams = useSetParams();
  const write = useWrite();
  const search = useMemo(() => duaSearch(collection), [collection]);
  const [filter, setFilter] = useState(NO_FILTER);
  const daily = duaOfDay(collection.duas, useToday());

  const matches = new Set(
    search(filter.query).filter(
      dua =>
        (!filter.topic || dua.topic === filter.topic) &&
        (!filter.onlyFavourites || favourites.includes(dua.id)),
    ),
  );
  const isWhole = matches.size === collection.duas.length;
  const topId = params.daily || (isWhole && !params.id) ? daily.id : params.id;
  // The top card stays when it stops matching, as it does on losing its heart among the favourites.
  const cards = collection.duas.filter(dua => matches.has(dua) || dua.id === topId);
  const at = Math.max(
    0,
    cards.findIndex(dua => dua.id === topId),
  );
  const show = (dua: Dua) => setParams({ id: dua.id, daily: undefined, list: undefined });

  return {
    cards,
    at,
    daily,
    filter,
    isListed: !!params.list,
    show,
    move: (by: -1 | 1) => show(cards.at((at + by) % cards.length)!),
    narrow(changes: Partial<typeof filter>) {
      setFilter({ ...filter, ...changes });
      setParams({ id: undefined, daily: undefined, list: changes.query ? '1' : params.list });
    },
    toggleFavourite(dua: Dua) {
      show(dua);
      return write(records => setFavouriteDua(records, dua.id, !favourites.includes(dua.id)));
    },
  };
}

export type Deck = ReturnType<typeof useDeck>;
