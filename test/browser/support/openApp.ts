import path from 'node:path';

import { createI18n } from '@/i18n';
import { addRecentConnection } from '@/lib/network/recentConnections';
import { serializeValue } from '@/lib/storedValue';

import { VIEWPORTS } from './viewports';
import { waitUntilVisible } from './waitUntil';
import { startSimulator } from '../../../dev/simulator/startSimulator';
import { createFakeStorage } from '../../fakes/fakeStorage';
import { storeButtonSets } from '../../fixtures/storedSets';

async function createStorageEntries({
  buttons,
  otherSets = [],
  recentAddresses = [],
  rawStorage = {},
}) {
  const recentConnections = recentAddresses.reduceRight(
    (connections, ip) => addRecentConnection(connections, ip, new Date()),
    [],
  );
  const entries = [['tiltpad.recentConnections', serializeValue(recentConnections)]];
  const storage = createFakeStorage();
  await storeButtonSets(storage, [buttons, ...otherSets]);
  return [...entries, ...storage.values, ...Object.entries(rawStorage)];
}

/** Safe-area insets arrive after a CSS transition, and onLayout results two frames later. */
const WAIT_FOR_LAYOUT_SCRIPT = `(async () => {
  const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
  await Promise.allSettled(transitions.map((transition) => transition.finished));
  for (let index = 0; index < 3; index += 1) await new Promise(requestAnimationFrame);
})()`;

/**
 * Playwright clicks faster than a person, which the app would take for double taps. Without a
 * position, a click presses a button as a screen reader does. Touch input is unaffected.
 */
const REMOVE_CLICK_POSITION_SCRIPT = `addEventListener('click', (event) => {
  if (event.pointerType === 'mouse') Object.defineProperty(event, 'pageX', { value: undefined });
}, true)`;

/** Chromium logs one of these for the port of each protocol that the robot does not use. */
const CONNECTION_ERRORS = ['net::ERR_CONNECTION_', 'WebSocket connection to'];

/** Opens the dev entry in a new browser context with its own storage and its own simulator. */
export async function openApp({ browser, url }, options = {}) {
  const { language = 'en', deviceScaleFactor = 1, robot, servicesScript = '{}' } = options;
  const t = createI18n().getFixedT(language);
  const simulator = await startSimulator(robot);
  const page = await browser.newPage({ locale: language, hasTouch: true, deviceScaleFactor });
  const devTools = await page.context().newCDPSession(page);
  const pageErrors = [];
  const expectedErrors = [...CONNECTION_ERRORS, ...(options.expectedErrors ?? [])];
  const touchPoints = new Map();

  async function setViewport({ width, height, insets }) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.evaluate(WAIT_FOR_LAYOUT_SCRIPT);
  }

  /** Returns the control whose accessible name is the translation of `key`. */
  function getControl(role, key, values) {
    return page.getByRole(role, { name: t(key, values), exact: true });
  }

  function pressButton(key, values) {
    return getControl('button', key, values).click();
  }

  async function submitAddress(address = options.robotAddress ?? '127.0.0.1') {
    await getControl('textbox', 'connect.addressLabel').fill(address);
    await pressButton('connect.connect');
  }

  async function touchControl(key) {
    const { x, y, width, height } = await getControl('button', key).boundingBox();
    touchPoints.set(key, { id: touchPoints.size, x: x + width / 2, y: y + height / 2 });
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [...touchPoints.values()],
    });
  }

  async function releaseControl(key) {
    // touchEnd lists the points to release, not the remaining ones.
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [touchPoints.get(key)],
    });
    touchPoints.delete(key);
  }

  function recordConsoleError(message) {
    const isExpected = expectedErrors.some((text) => message.text().includes(text));
    if (message.type() === 'error' && !isExpected) pageErrors.push(message.text());
  }

  page.on('pageerror', (error) => pageErrors.push(error.message));
  page.on('console', recordConsoleError);

  const ports = simulator.getRobotPorts(simulator.browserPort);
  await page.addInitScript(
    `devOverrides = { ports: ${JSON.stringify(ports)}, services: ${servicesScript} }`,
  );
  await page.addInitScript(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    await createStorageEntries(options),
  );
  await page.addInitScript(REMOVE_CLICK_POSITION_SCRIPT);
  await page.addInitScript({ path: path.join(__dirname, 'layoutAudit.js') });
  await setViewport(VIEWPORTS.phone);
  await page.goto(url);
  await waitUntilVisible(getControl('button', 'connect.connect'));

  return {
    page,
    pageErrors,
    simulator,
    setViewport,
    getControl,
    pressButton,
    submitAddress,
    touchControl,
    releaseControl,
    /** Presses the button whose accessible name contains the translation of `key`. */
    pressButtonContaining: (key, values) =>
      page.getByRole('button', { name: t(key, values) }).click(),
    waitForText: (key, values) =>
      waitUntilVisible(page.getByText(t(key, values)).filter({ visible: true }).first()),
    scrollToText: (key) => page.getByText(t(key)).scrollIntoViewIfNeeded(),
    waitForDialog: () => waitUntilVisible(page.getByRole('dialog')),
    setTilt: (tilt) => page.evaluate((value) => globalThis.setDevTilt(value), tilt),
    async connectToRobot() {
      await submitAddress();
      await waitUntilVisible(getControl('button', 'remote.image'));
    },
    async holdBothPads() {
      await touchControl('remote.pad.left');
      await touchControl('remote.pad.right');
    },
    async releaseBothPads() {
      await releaseControl('remote.pad.right');
      await releaseControl('remote.pad.left');
    },
    async close() {
      await page.close();
      await simulator.close();
    },
  };
}
