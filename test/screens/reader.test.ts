import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { openPath } from '../../src/store/navigator';
import { renderApp } from '../support/renderApp';

const layOut = async () =>
  fireEvent(await screen.findByTestId('reading-area'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });

test('a screen reader bookmarks a verse of the mushaf, and the screen stays awake meanwhile', async () => {
  const { device, keyValue } = await renderApp('/quran');
  const letSleep = jest.fn();
  device.keepAwake.mockReturnValue(letSleep);
  await act(async () => openPath('/quran/page/604?verse=113:2'));
  await layOut();

  const verse = await screen.findByTestId('verse-112:1', {}, { timeout: 30_000 });
  expect(screen.getByRole('heading', { name: 'Page 604' })).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
  expect(screen.getAllByRole('button', { name: /، الآية \d$/ })).toHaveLength(15);
  fireEvent(verse, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  fireEvent.press(await screen.findByRole('button', { name: 'Bookmark' }));
  await screen.findByTestId('badge-112:1', {}, { timeout: 30_000 });
  expect(letSleep).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Verse mode' }));
  await layOut();
  await screen.findByText('From the evil of that which He created', {}, { timeout: 30_000 });
  expect(JSON.parse(await keyValue.getItem('munis.setting.readingPosition'))).toEqual({
    mode: 'verse',
    surah: 113,
    ayah: 2,
    page: 604,
  });

  await act(async () => openPath('/quran'));
  await waitFor(() => expect(letSleep).toHaveBeenCalledTimes(2));
});

test('a full disk is reported once, and the pages still turn', async () => {
  const { keyValue } = await renderApp('/quran/page/50');
  const store = jest.spyOn(keyValue, 'multiSet').mockRejectedValue(new Error('The disk is full'));
  const press = async name => fireEventAsync.press(await screen.findByRole('button', { name }));

  await press('Next page');
  await press('OK');
  await press('Next page');
  await waitFor(() => expect(String(store.mock.lastCall)).toContain('"page":52'));
  expect(screen.queryByText('Not saved')).toBeNull();
});
