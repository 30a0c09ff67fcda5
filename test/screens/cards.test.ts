import { act, fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { renderApp } from '../support/renderApp';

test('a refused save says what to do, and an allowed one captures the card at full size', async () => {
  const { pictures } = await renderApp('/cards?greeting=ramadan');
  await screen.findByLabelText(/Ramadan Mubarak/, {}, { timeout: 20_000 });
  const button = await screen.findByRole('button', { name: 'Save to photos', disabled: false });
  const save = () => act(async () => fireEvent.press(button));

  pictures.save.mockResolvedValueOnce(false);
  await save();
  await screen.findByText('Munis may not add to your photos');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })));

  await save();
  await screen.findByText('Saved to your photos');
  const [{ name, view }] = pictures.save.mock.lastCall;
  expect([name, view.props.style.width * PixelRatio.get()]).toEqual([
    'munis-greeting-ramadan',
    1440,
  ]);
});
