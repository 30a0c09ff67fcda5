import { screen, waitFor } from '@testing-library/react-native';
import { currentLocale } from '../../src/store/settingsStore';
import { fixedClock } from '../fakes/fixedClock';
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

test('Eid is named on its day, as the Hijri offset has it', async () => {
  const clock = fixedClock('2027-03-10T08:00Z');
  await renderApp('/', { settings: { hijriOffset: -1 }, services: { clock } });
  expect(await screen.findByTestId('occasion', {}, PATIENT)).toHaveTextContent(/Eid al-Fitr/);
});
