import { createContext, use, type ComponentType } from 'react';
import type { RoutePattern } from '../features/links';
import { TodayScreen } from '../screens/today/TodayScreen';

/** Every screen but Today. Each is in a function, so that its modules run when it first opens. */
export type LaterScreens = Record<Exclude<RoutePattern, '/'>, () => ComponentType>;

/** Null while Today is on screen and the others are still on their way. */
export const LaterScreensContext = createContext<LaterScreens | null>(null);

export function RouteScreen({ route: { name } }: { route: { name: string } }) {
  const Screen =
    name === '/' ? TodayScreen : use(LaterScreensContext)?.[name as keyof LaterScreens]();
  return Screen && <Screen />;
}
