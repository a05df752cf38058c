import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Presses the control with this accessible name, once it exists. */
export async function pressControl(name: string | RegExp) {
  const control = await screen.findByLabelText(name);
  // fireEvent would otherwise call the onPress prop of a disabled control's parent component.
  expect(control).toBeEnabled();
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function connectToAddress(address: string) {
  await enterText('Robot IP address', address);
  await pressControl('Connect');
}

/** Emits one native state change. `fireGestureHandler` cannot leave a gesture in progress. */
async function emitGestureState(testId: string, oldState: State, state: State, data = {}) {
  const { handlerTag } = getByGestureTestId(testId);
  await act(async () => {
    DeviceEventEmitter.emit('onGestureHandlerStateChange', {
      handlerTag,
      oldState,
      state,
      ...data,
    });
  });
}

export async function holdPad(side: 'left' | 'right') {
  await emitGestureState(`drive-pad-${side}`, State.UNDETERMINED, State.BEGAN);
  await emitGestureState(`drive-pad-${side}`, State.BEGAN, State.ACTIVE);
}

export async function holdBothPads() {
  await holdPad('left');
  await holdPad('right');
}

export async function releasePad(side: 'left' | 'right') {
  await emitGestureState(`drive-pad-${side}`, State.ACTIVE, State.END);
}

export async function cancelPad(side: 'left' | 'right') {
  await emitGestureState(`drive-pad-${side}`, State.ACTIVE, State.CANCELLED);
}

/** Touches a slider at `ratio` of its range. Returns a function that releases it. */
export async function holdSlider(label: string, ratio: number) {
  const thumbWidth = 16;
  const rangeWidth = 1000;
  fireEvent(screen.getByLabelText(label), 'layout', {
    nativeEvent: { layout: { width: rangeWidth + thumbWidth } },
  });
  const position = { x: thumbWidth / 2 + ratio * rangeWidth };
  await emitGestureState(`slider-${label}`, State.UNDETERMINED, State.BEGAN, position);
  return () => emitGestureState(`slider-${label}`, State.ACTIVE, State.END, position);
}

export async function dragSlider(label: string, ratio: number) {
  const releaseSlider = await holdSlider(label, ratio);
  await releaseSlider();
}

/** Calls the app's listeners for an AppState event. The preset replaces AppState with a mock. */
export async function emitAppStateEvent(type: 'change' | 'blur', appState?: string) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    calls.forEach(([listenerType, listener], index) => {
      const isRemoved = results[index].value.remove.mock.calls.length > 0;
      if (listenerType === type && !isRemoved) listener(appState);
    });
  });
}

/** Taps a button on Remote while a pad is held, which reaches it as a gesture. */
export async function tapWithAnotherFinger(name: string) {
  expect(getByGestureTestId(`tap-${name}`).config.enabled).toBe(true);
  await emitGestureState(`tap-${name}`, State.UNDETERMINED, State.BEGAN);
  await emitGestureState(`tap-${name}`, State.BEGAN, State.ACTIVE);
  await emitGestureState(`tap-${name}`, State.ACTIVE, State.END);
}
