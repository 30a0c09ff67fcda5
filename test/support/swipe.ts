import type { CDPSession } from '@playwright/test';

const STEPS = 10;

/** Draws a finger across the middle of a phone's screen, to the right if `by` is positive. */
export async function swipe(session: CDPSession, by: number): Promise<void> {
  const at = (step: number) => [{ x: 195 + by * (step / STEPS - 0.5), y: 420 }];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= STEPS; step++) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
