import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { stopPlayback } from '../../src/store/audio/playback';
import { renderApp } from '../support/renderApp';

test('a screen reader can start a surah, open the player and move by verses', async () => {
  const { player } = await renderApp('/audio', { settings: { reciterId: 'tunaiji' } });
  const soon = { timeout: 60_000 };
  fireEvent.press(await screen.findByTestId('surah.tunaiji.1', {}, soon));
  fireEvent.press(
    await screen.findByLabelText('Al-Fatihah 1:1, Khalifa At-Tunaiji. Open the player', {}, soon),
  );

  const slider = await screen.findByRole('adjustable', { name: 'Position' }, soon);
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await waitFor(() => expect(player.now.track.url).toMatch(/001002\.mp3$/), soon);
  expect(slider).toHaveAccessibilityValue({ text: 'Verse 2 of 7' });
  await act(async () => stopPlayback());
});
