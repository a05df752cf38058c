import { startSimulator } from '../startSimulator';
import { createInitialControls } from './controls';
import { startStatusServer } from './statusServer';

let simulator;
let statusServer;

function putControls(changes) {
  const body = JSON.stringify({ ...createInitialControls(simulator), ...changes });
  return fetch(`${statusServer.url}/controls`, { method: 'PUT', body });
}

beforeEach(async () => {
  simulator = await startSimulator({ speechMsPerCharacter: Infinity });
  statusServer = await startStatusServer(simulator, 'Test robot');
});

afterEach(async () => {
  await statusServer.close();
  await simulator.close();
});

test('serves the page', async () => {
  const response = await fetch(statusServer.url);

  expect(await response.text()).toContain('<h1>TiltPad simulator</h1>');
});

test('describes the speech and lists the newest command first', async () => {
  simulator.robot.speech.startSpeech({ text: 'Welcome!', animated: true });
  simulator.robot.commandLog.recordCommand('drive', { linear: 0.23333, turn: 0 });
  simulator.robot.commandLog.recordCommand('stop');

  const response = await fetch(`${statusServer.url}/snapshot`);

  expect(await response.json()).toMatchObject({
    rows: { Speech: '"Welcome!", animated' },
    commandLines: [
      expect.stringContaining('stop'),
      expect.stringContaining('drive {"linear":0.23,"turn":0}'),
    ],
  });
});

test('replaces the previous command fault', async () => {
  await putControls({ faultType: 'drop', faultTarget: 'drive' });

  await putControls({ faultType: 'delay', faultTarget: 'say', delayMs: 250 });

  expect(simulator.faults.getFault('drive')).toBeUndefined();
  expect(simulator.faults.getFault('say')).toEqual({ type: 'delay', delayMs: 250 });
});

test('cuts and restores the link', async () => {
  await putControls({ linkCut: 'downlink' });
  expect(simulator.faults.getLinkCut()).toBe('downlink');

  await putControls({ linkCut: 'none' });
  expect(simulator.faults.getLinkCut()).toBeUndefined();
});

test('sets the battery level, the obstacle and the charging flap', async () => {
  const changes = { batteryPercent: 12, hasObstacle: true, isChargingFlapOpen: true };

  await putControls(changes);

  expect(simulator.robot.getStatus()).toMatchObject(changes);
});

test('overheats the hip', async () => {
  await putControls({ isHipHot: true });

  expect(simulator.robot.getStatus().hotDevices).toEqual(['HipPitch']);
});

test('rejects invalid controls and changes nothing', async () => {
  const response = await putControls({ hasObstacle: true, delayMs: -1 });

  expect(response.status).toBe(400);
  expect(simulator.robot.getStatus().hasObstacle).toBe(false);
});
