import { createContext, type ReactNode, use, useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { type TouchPoint, useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

const MAX_TAP_DURATION_MS = 5000;

/** Whether another finger is holding a gesture. Undefined on screens that have no such gesture. */
export const IsGestureHeldContext = createContext<boolean | undefined>(undefined);

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onLongPress'
> {
  onPress: () => void;
  onLongPress?: () => void;
  /** Every tap counts, as on a stepper. By default a double tap is one press. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface BaseButtonProps extends TouchableProps {
  /** Acts even on the second half of a double tap that began on another button. */
  isUnguarded?: boolean;
  pressedStyle?: StyleProp<ViewStyle>;
  children: ReactNode | ((isPressed: boolean) => ReactNode);
}

function getTouchPoint({ nativeEvent, timeStamp }: GestureResponderEvent): TouchPoint {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY, eventTimeMs: timeStamp };
}

/** The base of every button. */
export function Touchable({
  onPress,
  onLongPress,
  isRepeatable = false,
  isUnguarded = false,
  style,
  pressedStyle,
  children,
  ...pressableProps
}: BaseButtonProps): ReactNode {
  const isGestureHeld = use(IsGestureHeldContext);
  const guard = useDoubleTapGuard();
  const [isTapPressed, setIsTapPressed] = useState(false);

  function handleTap(point: TouchPoint): void {
    if (guard.isPressIgnored(point) && !isUnguarded) return;
    guard.recordPress(point, isRepeatable || isUnguarded);
    onPress();
  }

  function handlePress(event: GestureResponderEvent): void {
    // A press by TalkBack or a keyboard has no position.
    if (event.nativeEvent?.pageX === undefined) onPress();
    else handleTap(getTouchPoint(event));
  }

  function handleLongPress(): void {
    if (!guard.isTouchIgnored()) onLongPress?.();
  }

  const button = (
    <Pressable
      role="button"
      onPressIn={(event) => guard.beginTouch(getTouchPoint(event))}
      onPress={isGestureHeld ? undefined : handlePress}
      onLongPress={onLongPress && handleLongPress}
      // Without this handler VoiceOver simulates a touch at the centre of the button.
      onAccessibilityTap={pressableProps.disabled ? undefined : () => onPress()}
      style={({ pressed }) => [style, (pressed || isTapPressed) && pressedStyle]}
      {...pressableProps}
    >
      {({ pressed }) =>
        typeof children === 'function' ? children(pressed || isTapPressed) : children
      }
    </Pressable>
  );
  if (isGestureHeld === undefined) return button;

  // On Android a Pressable receives no touches while a gesture-handler gesture is active. During
  // that time a tap gesture, which tracks its own finger, takes over.
  const tap = Gesture.Tap()
    .withTestId(`tap-${pressableProps['aria-label']}`)
    .enabled(isGestureHeld && !pressableProps.disabled)
    .maxDuration(MAX_TAP_DURATION_MS)
    .runOnJS(true)
    .onBegin(({ absoluteX, absoluteY }) => {
      guard.beginTouch({ x: absoluteX, y: absoluteY });
      setIsTapPressed(true);
    })
    .onStart(({ absoluteX, absoluteY }) => handleTap({ x: absoluteX, y: absoluteY }))
    .onFinalize(() => setIsTapPressed(false));
  return <GestureDetector gesture={tap}>{button}</GestureDetector>;
}
