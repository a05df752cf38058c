const REFUSAL = { type: 'refuse', refusalText: 'The camera is in use.' };

export const CAMERA_SCENE_GROUPS = [
  {
    title: 'Live and Camera',
    async showScenes(app, captureScene) {
      await app.connectToRobot();
      await app.pressButton('live.button');
      await app.waitForText('live.lookHint');
      await captureScene('remote-live');
      await app.setTilt({ pitchDeg: 20, rollDeg: 20 });
      await app.holdBothPads();
      app.simulator.faults.setFault('getImage', { type: 'delay', delayMs: 600 });
      await app.waitForText('live.oldWhileDriving');
      await captureScene('live-held');
      await app.releaseBothPads();
      await app.getControl('tab', 'remote.gridTitle.action').click();
      app.simulator.faults.setFault('getImage', REFUSAL);
      await app.waitForText('live.oldAfterFailure');
      await app.waitForText('live.oldHint');
      await captureScene('live-error');
      await app.pressButton('live.button');
      app.simulator.faults.clearFault('getImage');

      await app.pressButton('remote.image');
      await app.getControl('img', 'camera.frame').first().waitFor();
      await captureScene('camera');
      app.simulator.faults.setFault('getImage', REFUSAL);
      await app.pressButton('camera.refresh');
      await app.waitForText('camera.unavailable');
      await captureScene('camera-error');
      app.simulator.faults.setFault('getImage', { type: 'drop' });
      await app.pressButton('camera.retry');
      await captureScene('camera-pending');
    },
  },
];
