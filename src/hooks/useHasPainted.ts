import { useDeferredValue } from 'react';

/** False until a component's first frame is drawn: for work that must not hold that frame back. */
export const useHasPainted = () => useDeferredValue(true, false);
