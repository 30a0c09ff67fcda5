import { ARABIC } from '../../i18n/ar';
import { ENGLISH } from '../../i18n/en';
import { withMark } from '../pageMarks';
import { screenHeading } from './page';

/** Gives a function that names the browser's tab after the screen, for as long as that shows. */
export function tabNamer(): () => void {
  const rewording = new MutationObserver(nameTab);

  function nameTab() {
    const heading = screenHeading();
    if (!heading) return;
    // Today's heading is a greeting.
    const tab =
      heading.matches(withMark('tabTitle')) &&
      document.querySelector('[role="tab"][aria-selected="true"]');
    const { appName } = (document.documentElement.lang === 'ar' ? ARABIC : ENGLISH).common;
    document.title = [...new Set([(tab || heading).textContent, appName])].join(' – ');
    rewording.disconnect();
    rewording.observe(heading, { subtree: true, childList: true, characterData: true });
  }
  return nameTab;
}
