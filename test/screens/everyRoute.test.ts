import { act, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_PATHS } from '../../dev/samplePaths';
import { goBack, openPath } from '../../src/store/navigator';
import { renderApp } from '../support/renderApp';

test('every screen renders with a week of records', async () => {
  await renderApp('/', { seed: 'week' });
  const faulty = [];
  for (const path of SAMPLE_PATHS) {
    await act(async () => openPath(path));
    await waitFor(
      () => expect([path, screen.queryAllByTestId('loading').length]).toEqual([path, 0]),
      { timeout: 20_000 },
    );
    if (screen.queryAllByTestId(/^(fault|bad-link|load-failed)$/).length > 0) faulty.push(path);
    await act(async () => goBack());
  }
  expect(faulty).toEqual([]);
}, 300_000);
