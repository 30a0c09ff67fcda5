import {
  CommonActions,
  StackActions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import type { AppPath } from '../features/links';
import type { Navigator } from '../store/navigator';
import { routeOfPath, stateOfPath } from './linking';
import { TABS } from './tabs';

export function createNavigator(container: NavigationContainerRef<ParamListBase>): Navigator {
  const go = (how: 'open' | 'replace') => (path: AppPath) => {
    const { name, params } = routeOfPath(path);
    const { routes, index, routeNames } = container.getRootState()!;
    const tab = TABS.find(({ root }) => root === name);

    if (routes[index]?.name !== 'tabs') {
      if (routeNames.includes('tabs')) container.resetRoot(stateOfPath(path));
    } else if (tab) {
      container.navigate(tab.name, { screen: name, params, pop: true });
    } else {
      container.dispatch(
        how === 'open' ? CommonActions.navigate(name, params) : StackActions.replace(name, params),
      );
    }
  };
  return {
    open: go('open'),
    replace: go('replace'),
    back: () => (container.canGoBack() ? container.goBack() : go('open')('/')),
    closeOtherTabs() {
      const tabs = container.getRootState()?.routes[0]?.state;
      tabs?.routes.forEach(({ state: stack }, index) => {
        if (index !== tabs.index && stack?.index)
          container.dispatch({ ...StackActions.popToTop(), target: stack.key });
      });
    },
  };
}
