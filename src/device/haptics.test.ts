import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics');

test('a drive stop uses the haptic engine on iOS and the default amplitude on Android', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

  await haptics.playFeedback('driveStop');

  expect({ impacts: jest.mocked(impactAsync).mock.calls, vibrations: vibrate.mock.calls }).toEqual(
    Platform.select({
      ios: { impacts: [['light']], vibrations: [] },
      android: { impacts: [], vibrations: [[[0, 120]]] },
    }),
  );
});
