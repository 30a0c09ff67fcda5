import { useHasPainted } from '../../hooks/useAfterFrame';

/** Its children join their surroundings once those are drawn. */
export const AfterFirstFrame = ({ children }: { children: React.ReactNode }) =>
  useHasPainted() && children;
