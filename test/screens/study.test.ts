import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { REFLECTIONS } from '../../src/services/database/tables';
import { renderApp } from '../support/renderApp';

test('leaving the editor in the middle of a write keeps the last letter', async () => {
  const { database } = await renderApp('/reflections/write?surah=94&ayah=6');
  const field = await screen.findByLabelText('Your reflection', {}, { timeout: 60_000 });
  for (const text of ['Ea', 'Eas', 'Ease']) fireEvent.changeText(field, text);
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await act(() => new Promise(setImmediate));

  await waitFor(() => expect(screen.queryByLabelText('Your reflection') === null).toBe(true), {
    timeout: 60_000,
  });
  const stored = await database.read(records => records.all(REFLECTIONS));
  expect(stored).toMatchObject([{ surah: 94, ayah: 6, text: 'Ease' }]);
});
