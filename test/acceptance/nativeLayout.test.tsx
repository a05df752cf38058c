import { act, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { LANGUAGES } from '@/i18n';
import { RobotError } from '@/lib/robot/robotError';

import { createActionButton } from '../fixtures/buttons';
import { findLayoutDefects, getVisibleRect } from './support/layoutDefects';
import { renderApp, renderConnectedApp, ROBOT_IP } from './support/renderApp';
import { layOutPager } from './support/setupActions';
import { connectToAddress, enterText, pressControl } from './support/userActions';
import { computeLayout } from './support/yogaLayout';

const WINDOWS = {
  smallPhone: { width: 640, height: 360, fontScale: 1 },
  largestText: { width: 640, height: 360, fontScale: 2 },
  tablet: { width: 1180, height: 820, fontScale: 1 },
};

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
  async 'Remote with Live'() {
    await renderConnectedApp({ actionButtons: [createActionButton()] });
    await pressControl('Live');
    await screen.findByTestId('live-frame');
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
  'Button Sets': () =>
    renderApp({ location: '/button-sets', actionButtons: [createActionButton()] }),
  'the rename dialog': () =>
    renderApp({ location: '/button-sets' }).then(() => pressControl('Rename')),
  'Paste script': () =>
    renderApp({ location: '/paste-script' }).then(() =>
      enterText('Script', 'Hello\nThis way, please'),
    ),
  'the set picker': () => renderApp({ location: '/choose-set' }),
  'Joint Map': () => renderApp({ location: '/joint-map' }).then(() => pressControl('Right arm')),
  'Speech Setup': () => renderApp({ location: '/speech-setup' }).then(layOutPager),
  'Action Setup': () =>
    renderApp({ location: '/action-setup', actionButtons: [createActionButton()] }).then(
      layOutPager,
    ),
  'Joint Map with its dialog': () =>
    renderApp({ location: '/joint-map' }).then(() => pressControl('CAP')),
};

function resizeWindow(window) {
  return act(async () => Dimensions.set({ window: { ...window, scale: 2 } }));
}

async function findWindowDefects(language: string) {
  await act(() => screen.UNSAFE_getByType(I18nextProvider).props.i18n.changeLanguage(language));
  const defects = [];
  for (const [windowName, window] of Object.entries(WINDOWS)) {
    await resizeWindow(window);
    const windowDefects = findLayoutDefects(await computeLayout());
    defects.push(...windowDefects.map((defect) => `${language}, ${windowName}: ${defect}`));
  }
  return defects;
}

async function measureLineHeight(text: string, window) {
  await resizeWindow(window);
  const boxes = await computeLayout();
  return boxes.find((box) => box.type === 'Text' && box.text === text).measureText(Infinity).height;
}

function setKeyboardHeight(height: number) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((select) => select({ isVisible: height > 0, height }));
}

beforeEach(async () => {
  setKeyboardHeight(0);
  await resizeWindow(WINDOWS.smallPhone);
});

test.each(Object.entries(SCREEN_OPENERS))(
  'on %s nothing is collapsed, clipped, overlapping or too small to touch',
  async (_title, openScreen) => {
    await openScreen();

    const defects = [];
    for (const language of LANGUAGES) defects.push(...(await findWindowDefects(language)));

    expect(defects).toEqual([]);
  },
);

test.each([
  ['Settings', 'Motors'],
  ['Button Sets', 'Rename'],
  ['Speech Setup', 'Spoken text'],
  ['Action Setup', 'Spoken text'],
])('text on %s follows the system size to 150 percent', async (title, text) => {
  await SCREEN_OPENERS[title]();
  const defaultHeight = await measureLineHeight(text, WINDOWS.smallPhone);

  expect(await measureLineHeight(text, WINDOWS.largestText)).toBe(defaultHeight * 1.5);
});

test('text grows when the window is resized from a phone to a tablet', async () => {
  await SCREEN_OPENERS.Settings();
  const phoneHeight = await measureLineHeight('Motors', WINDOWS.smallPhone);

  const tabletHeight = await measureLineHeight('Motors', WINDOWS.tablet);

  expect(tabletHeight / phoneHeight).toBeCloseTo(1.5, 1);
});

test("a dialog's field and buttons stay whole above the keyboard", async () => {
  const keyboardHeight = 220;
  setKeyboardHeight(keyboardHeight);
  await SCREEN_OPENERS['the rename dialog']();

  const boxes = await computeLayout();

  for (const label of ['Set name', 'Cancel', 'Rename']) {
    const box = boxes.findLast(
      ({ props }) => (props['aria-label'] ?? props.accessibilityLabel) === label,
    );
    const { y, height } = getVisibleRect(box);
    expect(height).toBeGreaterThanOrEqual(44);
    expect(y + height).toBeLessThanOrEqual(WINDOWS.smallPhone.height - keyboardHeight);
  }
});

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
