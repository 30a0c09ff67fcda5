import { useState } from 'react';

const STEP = 24;

/** How many records a list reads. `growPast` takes how many it has, and asks for more if it is full. */
export function useGrowingLimit() {
  const [limit, setLimit] = useState(STEP);
  return { limit, growPast: (count: number) => count >= limit && setLimit(count + STEP) };
}
