import { useRef } from 'react';
import type { Place } from '../features/place/settings';
import { changePlace } from '../store/changePlace';
import { useServices } from './useServices';

/** Gives a function that saves a place and then calls `onSaved`, once even for a double tap. */
export function useChoosePlace(onSaved: () => void) {
  const services = useServices();
  const isSaving = useRef(false);
  return async (place: Place) => {
    if (isSaving.current) return;
    isSaving.current = true;
    if (await changePlace(services, place)) onSaved();
    isSaving.current = false;
  };
}
