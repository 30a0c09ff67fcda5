import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { ROUTES } from './routes';
import { rootOfTab } from './tabs';

export const UNKNOWN_ROUTE = 'unknown';

/** A route is named by its path's pattern, so the two cannot drift apart. */
const FLAT = {
  screens: Object.fromEntries(
    [...Object.keys(ROUTES), '/onboarding'].map(name => [name, name.slice(1)]),
  ),
};

export function routeOfPath(path: string): { name: string; params?: Record<string, string> } {
  // The app starts here, and need not wait for every pattern to be compiled.
  if (path === '/') return { name: path };
  try {
    const [route] = getStateFromPath(path, FLAT)?.routes ?? [];
    if (route) return { name: route.name, params: route.params && asText(route.params) };
  } catch {
    // A broken percent escape: as unknown as any other mistyped link.
  }
  return { name: UNKNOWN_ROUTE };
}

/** A query can repeat a key or leave out its value. Screens get one string for each. */
const asText = (params: object) =>
  Object.fromEntries(Object.entries(params).map(([key, value]) => [key, [value].flat()[0] ?? '']));

/** A link opens its screen on top of its tab's first one, so that Back leads somewhere. */
export function stateOfPath(path: string) {
  const route = routeOfPath(path);
  if (route.name === '/onboarding') return { routes: [route] };
  const tab = ROUTES[route.name]?.tab ?? 'today';
  const routes = route.name === rootOfTab(tab) ? [route] : [{ name: rootOfTab(tab) }, route];
  // The khatma's screen keeps the page that its reader reaches, so it lies under it.
  if (route.params?.aside === 'khatma' && ROUTES[route.name]?.onPaper)
    routes.splice(1, 0, { name: '/khatma' });
  const stack = { routes, index: routes.length - 1 };
  return { routes: [{ name: 'tabs', state: { routes: [{ name: tab, state: stack }] } }] };
}

export const LINKING: LinkingOptions<ParamListBase> = {
  // A tap on Android's playback notification arrives as trackplayer://notification.click.
  prefixes: ['munis://', 'trackplayer://'],
  // `expo run` launches the app with a link of its own, which names no screen.
  filter: url => !url.includes('://expo-development-client'),
  getStateFromPath: path => stateOfPath(path === 'notification.click' ? '/audio/player' : path),
  getPathFromState(state) {
    const route = findFocusedRoute(state);
    return route
      ? getPathFromState({ routes: [{ name: route.name, params: route.params }] }, FLAT)
      : '/';
  },
};
