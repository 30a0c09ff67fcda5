import { useEffect } from 'react';
import { useServices } from './useServices';

const SPEAK_AFTER_MS = 400;

/** Tells a screen reader each message that lasts, so that typing or turning queues no stale ones. */
export function useSpoken(message: string | false | undefined): void {
  const { device } = useServices();
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => device.announce(message), SPEAK_AFTER_MS);
    return () => clearTimeout(timer);
  }, [device, message]);
}
