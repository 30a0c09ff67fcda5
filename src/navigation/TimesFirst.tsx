import { useEffect } from 'react';
import { TodayTimes } from '../screens/today/TodayTimes';
import { afterFrame } from '../utils/async';
import { ShellFrame } from './ShellFrame';

/** Today's times and the dock, drawn without the navigators while those are on their way. */
export function TimesFirst({ onPainted }: { onPainted: () => void }) {
  useEffect(() => afterFrame(onPainted), [onPainted]);
  return (
    <ShellFrame tab="today">
      <TodayTimes />
    </ShellFrame>
  );
}
