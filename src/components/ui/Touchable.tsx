import { createContext, type ReactNode, use, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MAX_TAP_DURATION_MS = 5000;

/** Whether another finger is holding a gesture. Undefined on screens that have no such gesture. */
export const IsGestureHeldContext = createContext<boolean | undefined>(undefined);

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

interface PressFeedbackProps {
  pressedStyle?: StyleProp<ViewStyle>;
  children: ReactNode | ((isPressed: boolean) => ReactNode);
}

/** The base of every button. */
export function Touchable(props: TouchableProps & PressFeedbackProps): ReactNode {
  const isGestureHeld = use(IsGestureHeldContext);
  if (isGestureHeld === undefined) return <SingleTouchButton {...props} />;
  return <MultiTouchButton {...props} usesTapGesture={isGestureHeld} />;
}

function SingleTouchButton({
  isTapPressed = false,
  style,
  pressedStyle,
  children,
  ...pressableProps
}: Partial<TouchableProps> & PressFeedbackProps & { isTapPressed?: boolean }): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, (pressed || isTapPressed) && pressedStyle]}
      {...pressableProps}
    >
      {({ pressed }) =>
        typeof children === 'function' ? children(pressed || isTapPressed) : children
      }
    </Pressable>
  );
}

/**
 * On Android a Pressable receives no touches while a gesture-handler gesture is active. During that
 * time a tap gesture, which tracks its own finger, takes over.
 */
function MultiTouchButton({
  usesTapGesture,
  onPress,
  ...buttonProps
}: TouchableProps & PressFeedbackProps & { usesTapGesture: boolean }): ReactNode {
  const [isTapPressed, setIsTapPressed] = useState(false);
  const tap = Gesture.Tap()
    .withTestId(`tap-${buttonProps['aria-label']}`)
    .enabled(usesTapGesture && !buttonProps.disabled)
    .maxDuration(MAX_TAP_DURATION_MS)
    .runOnJS(true)
    .onBegin(() => setIsTapPressed(true))
    .onStart(() => onPress())
    .onFinalize(() => setIsTapPressed(false));

  return (
    <GestureDetector gesture={tap}>
      <SingleTouchButton
        {...buttonProps}
        isTapPressed={isTapPressed}
        onPress={usesTapGesture ? undefined : onPress}
      />
    </GestureDetector>
  );
}
