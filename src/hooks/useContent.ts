import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ContentSource } from '../services/content/contentSource';
import { useServices } from './useServices';

/** Reads bundled content. `key` names the read and holds everything that it depends on. */
export function useContent<T>(
  key: readonly unknown[],
  load: (content: ContentSource) => Promise<T>,
  { enabled = true } = {},
): UseQueryResult<T> {
  const { content } = useServices();
  return useQuery({
    queryKey: ['content', ...key],
    queryFn: () => load(content),
    structuralSharing: false,
    enabled,
  });
}
