import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('choosing Arabic mirrors the app without a restart', async () => {
  const { keyValue } = await renderApp('/settings');
  fireEvent.press(await screen.findByRole('radio', { name: 'العربية' }));
  await screen.findByRole('heading', { name: 'الإعدادات' });
  expect(screen.getByTestId('app')).toHaveStyle({ direction: 'rtl' });
  expect(await keyValue.getItem('munis.setting.language')).toBe('"ar"');
});
