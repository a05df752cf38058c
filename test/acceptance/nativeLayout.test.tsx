import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Errata } from 'yoga-layout/load';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { RobotError } from '@/lib/robot/robotError';

import { createActionButton } from '../fixtures/buttons';
import { renderApp, renderConnectedApp, ROBOT_IP } from './support/renderApp';
import { layOutPager } from './support/setupActions';
import { connectToAddress, enterText, pressControl } from './support/userActions';
import { computeLayout } from './support/yogaLayout';

const [WIDTH, HEIGHT] = [640, 360];

const SCREEN_OPENERS = {
  async 'Connect after a failed attempt'() {
    const { services } = await renderApp();
    services.networkStatus.requiresLocalNetworkPermission = true;
    services.connectRobot.mockRejectedValueOnce(
      new RobotError('unreachable', 'Refused by the test'),
    );
    await connectToAddress(ROBOT_IP);
  },
  async Remote() {
    await renderConnectedApp({ actionButtons: [createActionButton()] });
    await screen.findByLabelText(/^Link:/);
  },
  async Say() {
    await renderConnectedApp();
    await pressControl('Say');
    await enterText(
      'Spoken text',
      'A sentence that is long enough to need two lines in the history',
    );
    await pressControl('Speak');
  },
  Camera: () => renderApp({ location: '/camera' }),
  Settings: () => renderApp({ location: '/settings' }),
  'Speech Setup': () => renderApp({ location: '/speech-setup' }).then(layOutPager),
  'Action Setup': () =>
    renderApp({ location: '/action-setup', actionButtons: [createActionButton()] }).then(
      layOutPager,
    ),
  'Joint Map with its dialog': () =>
    renderApp({ location: '/joint-map' }).then(() => pressControl('CAP')),
};

beforeAll(() =>
  Dimensions.set({ window: { width: WIDTH, height: HEIGHT, scale: 2, fontScale: 1 } }),
);

// React Native runs Yoga with all its legacy errata, so the browser's layout tests hold for a phone
// only if the errata change nothing.
test.each(Object.entries(SCREEN_OPENERS))(
  'Yoga lays out %s as standard flexbox does',
  async (_title, openScreen) => {
    await openScreen();

    const [phoneLayout, standardLayout] = await Promise.all([
      computeLayout(WIDTH, HEIGHT, Errata.All),
      computeLayout(WIDTH, HEIGHT, Errata.None),
    ]);

    expect(phoneLayout).toEqual(standardLayout);
    expect(phoneLayout.sizes.filter(({ width, height }) => width === 0 || height === 0)).toEqual(
      [],
    );
    expect(phoneLayout.unequalFlexRowCount).toBe(0);
  },
);

function findNearestScrollView(element) {
  return element.type === 'RCTScrollView' ? element : findNearestScrollView(element.parent);
}

test.each([
  ['/', 'Robot IP address'],
  ['/say', 'Spoken text'],
  ['/speech-setup', 'Spoken text'],
  ['/action-setup', 'Spoken text'],
])('on %s, the scroll view nearest to "%s" follows the keyboard', async (location, label) => {
  await renderApp({ location });
  if (location.endsWith('setup')) await layOutPager();

  const scrollView = findNearestScrollView(screen.getByLabelText(label));

  const formScrollView = screen.UNSAFE_getByType(FormScrollView).findByType('RCTScrollView');
  expect(scrollView === formScrollView).toBe(true);
});
