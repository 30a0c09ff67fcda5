import { QueryClient } from '@tanstack/react-query';
import type { UserDatabase } from '../services/database/userDatabase';

/** All reads are local: they never wait for a network, and go stale only when a table changes. */
export function queryClientFor(database: UserDatabase): QueryClient {
  const client = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
  database.onChange(changed => {
    void client.invalidateQueries({
      predicate: ({ meta }) =>
        (meta?.tables as string[] | undefined)?.some(name => changed.has(name)) ?? false,
    });
  });
  return client;
}
