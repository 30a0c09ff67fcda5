import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('a phone counts a program into its next step, with a strong haptic between', async () => {
  const { haptics } = await renderApp('/tasbih?program=bedtime');
  const orb = await screen.findByTestId('count-orb', {}, { timeout: 60_000 });
  await act(async () => {
    for (let made = 0; made < 34; made++) fireEvent.press(orb);
  });

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Count: 1 of 33' })).toBeOnTheScreen();
  expect(haptics.pulses.slice(-3)).toEqual(['light', 'strong', 'light']);
});
