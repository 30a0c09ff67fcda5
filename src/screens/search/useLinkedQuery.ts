import { useEffect, useRef, useState } from 'react';
import { LONGEST_QUERY } from '../../features/search/hits';
import { useParams, useSetParams } from '../../hooks/useParams';

const PAUSE_MS = 400;

/** What is typed. A link sets it, and the address follows it whenever the typing pauses. */
export function useLinkedQuery() {
  const { q = '' } = useParams();
  const setParams = useSetParams();
  const [typed, setTyped] = useState(q);
  const inAddress = useRef(q);

  useEffect(() => {
    if (q !== inAddress.current) setTyped(q);
    inAddress.current = q;
  }, [q]);

  useEffect(() => {
    if (typed === inAddress.current || typed.length > LONGEST_QUERY) return;
    const timer = setTimeout(() => {
      inAddress.current = typed;
      setParams({ q: typed });
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, setParams]);

  return [typed, setTyped] as const;
}
