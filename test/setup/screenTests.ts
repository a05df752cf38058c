import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Longer than the app's longest link timeout, with a margin for a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

// Real sockets update the stores at any time, not only inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
