import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import Svg from 'react-native-svg';
import { renderApp } from '../support/renderApp';

const soon = { timeout: 60_000 };

test('the longest verse, enlarged, is drawn in bitmaps that Android accepts', async () => {
  const DENSITY = 4;
  await renderApp('/quran/verse/2/282', { settings: { textSize: 200 } });
  const area = await screen.findByTestId('reading-area', {}, soon);
  await act(async () =>
    fireEvent(area, 'layout', { nativeEvent: { layout: { width: 360, height: 700 } } }),
  );

  const verse = await screen.findByTestId('verse-2:282', {}, soon);
  const megabytes = within(verse)
    .UNSAFE_getAllByType(Svg)
    .map(({ props }) => (props.width * props.height * DENSITY ** 2 * 4) / 2 ** 20);
  expect(megabytes.reduce((sum, each) => sum + each)).toBeGreaterThan(100);
  expect(Math.max(...megabytes)).toBeLessThan(50);
});

test('a field speaks its error', async () => {
  await renderApp('/khatma/new');
  fireEvent.changeText(await screen.findByDisplayValue('30', {}, soon), '0');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    screen.getByRole('alert').props.children,
  );
});

if (Platform.OS === 'android') {
  test('Back undoes a step of the set-up', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp('/onboarding');
    fireEvent.press(await screen.findByRole('button', { name: 'Continue' }, soon));
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();

    await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });
}
