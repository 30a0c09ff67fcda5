import { useAfterFrame } from '../../hooks/useAfterFrame';

/** Its children take a change only once the rest of the screen has shown it. */
export const Unhurried = ({ children }: { children: React.ReactNode }) => useAfterFrame(children);
