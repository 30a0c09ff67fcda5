import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('choosing Arabic mirrors the app without a restart', async () => {
  const { keyValue } = await renderApp('/settings');
  fireEvent.press(await screen.findByRole('radio', { name: 'العربية' }));
  await screen.findByRole('heading', { name: 'الإعدادات' });
  expect(screen.getByTestId('app')).toHaveStyle({ direction: 'rtl' });
  expect(await keyValue.getItem('munis.setting.language')).toBe('"ar"');
});

test('in Arabic a minus stands on the right of its number, which is read without the mark', async () => {
  const { keyValue } = await renderApp('/prayer/calculation', { settings: { language: 'ar' } });
  const field = await screen.findByTestId('offset-fajr');
  await act(async () => fireEvent.changeText(field, '-١'));
  await act(async () => fireEvent.changeText(field, `${field.props.value}٥`));
  expect(field).toHaveDisplayValue('\u061c-١٥');
  expect(await keyValue.getItem('munis.setting.prayerOffsets')).toContain('"fajr":-15');
});
