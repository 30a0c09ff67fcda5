import { screen, waitFor } from '@testing-library/react-native';
import { currentLocale } from '../../src/store/settingsStore';
import { renderApp } from '../support/renderApp';

const PATIENT = { timeout: 30_000 };

test('a passing second redraws the countdown alone, and a prayer’s time the rest', async () => {
  const { clock } = await renderApp('/');
  await screen.findByText('0:47:00', {}, PATIENT);
  const writeTime = jest.spyOn(currentLocale().format, 'time');

  clock.setTo('2027-01-07T13:05:01Z');
  await screen.findByText('0:46:59', {}, PATIENT);
  expect(writeTime).not.toHaveBeenCalled();

  clock.setTo('2027-01-07T13:52:00Z');
  await waitFor(
    () => expect(screen.getByTestId('next-prayer')).toHaveTextContent(/Maghrib16:09.*Now Asr/),
    PATIENT,
  );
  expect(writeTime).toHaveBeenCalled();
});
