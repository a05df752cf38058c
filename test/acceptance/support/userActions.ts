import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** A position in the window and a time, by which the app recognises a double tap. */
interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

// Keeps a test's first tap apart from the last tap of the previous test.
let tapEpochMs = 0;
beforeEach(() => {
  tapEpochMs += 60_000;
});

/** fireEvent.press would call the onPress prop of any parent component, even an unconnected one. */
function emitPress(element, position = {}) {
  let responder = element;
  while (!responder.props.onResponderGrant) responder = responder.parent;
  const event = {
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: { touches: [], ...position },
  };
  responder.props.onResponderGrant(event);
  responder.props.onResponderRelease(event);
}

/** Presses the control with this accessible name, once it exists. It is never half of a double tap. */
export async function pressControl(name: string | RegExp) {
  const control = await screen.findByLabelText(name);
  expect(control).toBeEnabled();
  await act(async () => emitPress(control));
}

/** Runs `emitEvents` at `timeMs` on the clock of the current test's taps. */
function emitAtTime(timeMs: number, emitEvents: () => void) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(tapEpochMs + timeMs);
  emitEvents();
  clock.mockRestore();
}

/** Makes each of `taps` on the button that contains `element`, with no render between them. */
export async function tapElement(element, ...taps: Tap[]) {
  expect(element).toBeEnabled();
  await act(async () => {
    for (const { x, y, timeMs } of taps) {
      emitAtTime(timeMs, () => emitPress(element, { pageX: x, pageY: y }));
    }
  });
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function connectToAddress(address: string) {
  await enterText('Robot IP address', address);
  await pressControl('Connect');
}

/** Emits one native event. `fireGestureHandler` cannot leave a gesture in progress. */
async function emitGestureEvent(eventName: string, testId: string, data: object) {
  const { handlerTag } = getByGestureTestId(testId);
  await act(async () => {
    DeviceEventEmitter.emit(eventName, { handlerTag, ...data });
  });
}

function emitGestureState(testId: string, oldState: State, state: State, data = {}) {
  return emitGestureEvent('onGestureHandlerStateChange', testId, { oldState, state, ...data });
}

/** Reports that a finger left a pad, without the state change that normally follows. */
export async function liftFinger(side: 'left' | 'right', remainingTouchCount: number) {
  const touchesUpEventType = 3;
  await emitGestureEvent('onGestureHandlerEvent', `drive-pad-${side}`, {
    eventType: touchesUpEventType,
    numberOfTouches: remainingTouchCount,
  });
}

/** Puts a finger on a button without lifting it. */
export async function touchButton(name: string) {
  expect(getByGestureTestId(`tap-${name}`).config.enabled).not.toBe(false);
  await emitGestureState(`tap-${name}`, State.UNDETERMINED, State.BEGAN);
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

/** Gives a slider a width, and returns the position of `ratio` of its range. */
async function layOutSlider(label: string, ratio: number) {
  const thumbWidth = 16;
  const rangeWidth = 1000;
  const nativeEvent = { layout: { width: rangeWidth + thumbWidth } };
  await act(async () => fireEvent(screen.getByLabelText(label), 'layout', { nativeEvent }));
  return thumbWidth / 2 + ratio * rangeWidth;
}

/** Taps a slider as iOS can report it: the gesture fails, and its final position is 0. */
export async function tapSlider(
  label: string,
  ratio: number,
  tap: Tap = { x: 0, y: 0, timeMs: 0 },
) {
  const testId = `slider-${label}`;
  const x = await layOutSlider(label, ratio);
  const { onBegin } = getByGestureTestId(testId).handlers;
  await act(async () =>
    emitAtTime(tap.timeMs, () => onBegin({ x, absoluteX: tap.x, absoluteY: tap.y })),
  );
  await emitGestureState(testId, State.BEGAN, State.FAILED, { x: 0 });
}

/** Drags a slider from its start to `ratio` of its range. Returns a function that ends the touch. */
export async function holdSlider(label: string, ratio: number) {
  const testId = `slider-${label}`;
  const x = await layOutSlider(label, ratio);
  await emitGestureState(testId, State.UNDETERMINED, State.BEGAN, { x: 0 });
  await emitGestureEvent('onGestureHandlerEvent', testId, { state: State.ACTIVE, x });
  return (finalState: State = State.END) =>
    emitGestureState(testId, State.ACTIVE, finalState, { x });
}

export async function dragSlider(label: string, ratio: number) {
  const endTouch = await holdSlider(label, ratio);
  await endTouch();
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Calls the app's listeners for an AppState event. The preset replaces AppState with a mock. */
export async function emitAppStateEvent(type: 'change' | 'blur', appState?: string) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    calls.forEach(([listenerType, listener]) => {
      if (listenerType === type) listener(appState);
    });
  });
}

/** Taps a button on Remote while a pad is held, which reaches it as a gesture. */
export async function tapWithAnotherFinger(name: string) {
  await touchButton(name);
  await emitGestureState(`tap-${name}`, State.BEGAN, State.ACTIVE);
  await emitGestureState(`tap-${name}`, State.ACTIVE, State.END);
}
