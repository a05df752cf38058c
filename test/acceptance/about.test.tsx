import { screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';
import { version } from '../../package.json';
import { createFakeReporter } from '../fakes/fakeReporter';

test('Settings shows the version', async () => {
  await renderApp({ location: '/settings' });

  expect(screen.getByText(version)).toBeOnTheScreen();
});

test.each([
  [false, /Nothing else is sent/],
  [true, /reported to Google Firebase/],
])(
  'Settings says what leaves the phone when sendsReports=%s',
  async (sendsReports, expectedText) => {
    const reporter = { ...createFakeReporter(), sendsReports };

    await renderApp({ location: '/settings', services: { reporter } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
