import { createContext, use } from 'react';

export const InFrontContext = createContext(true);

/** False in a screen that another screen or tab covers. It needs no navigator. */
export const useIsInFront = () => use(InFrontContext);
