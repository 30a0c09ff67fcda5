import type { ComponentType } from 'react';
import type { Place } from '../../../features/place/settings';
import type { Timetable } from '../../../features/prayer';
import { useTimetable } from '../../../hooks/useTimetable';
import { useSetting } from '../../../store/settingsStore';
import { PlaceNeeded } from '../../molecules/PlaceNeeded';
import { Screen } from '../Screen';

export type Located = { timetable: Timetable; place: Place };

/** Shows a screen that needs prayer times or, while there is no place, asks for one. */
export function WithTimetable({
  title,
  screen: Content,
}: {
  title: string;
  screen: ComponentType<Located>;
}) {
  const timetable = useTimetable();
  const place = useSetting('place');
  if (timetable && place) return <Content timetable={timetable} place={place} />;
  return (
    <Screen title={title}>
      <PlaceNeeded />
    </Screen>
  );
}
