import { createContext, type ReactNode, use, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MAX_TAP_DURATION_MS = 5000;

/** Whether another finger is holding a gesture. Undefined on screens that have no such gesture. */
export const IsGestureHeldContext = createContext<boolean | undefined>(undefined);

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn'
> {
  onPress: () => void;
  onPressIn?: () => void;
  style?: StyleProp<ViewStyle>;
}

interface RenderProps {
  children: (isPressed: boolean) => ReactNode;
}

/** The base of every button. */
export function Touchable(props: TouchableProps & RenderProps): ReactNode {
  const isGestureHeld = use(IsGestureHeldContext);
  if (isGestureHeld === undefined) return <SingleTouchButton {...props} />;
  return <MultiTouchButton {...props} usesTapGesture={isGestureHeld} />;
}

function SingleTouchButton({
  children,
  ...pressableProps
}: Partial<TouchableProps> & RenderProps): ReactNode {
  return (
    <Pressable role="button" {...pressableProps}>
      {({ pressed }) => children(pressed)}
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
  onPressIn,
  children,
  ...pressableProps
}: TouchableProps & RenderProps & { usesTapGesture: boolean }): ReactNode {
  const [isTapPressed, setIsTapPressed] = useState(false);
  const tap = Gesture.Tap()
    .withTestId(`tap-${pressableProps['aria-label']}`)
    .enabled(usesTapGesture && !pressableProps.disabled)
    .maxDuration(MAX_TAP_DURATION_MS)
    .runOnJS(true)
    .onBegin(() => {
      onPressIn?.();
      setIsTapPressed(true);
    })
    .onStart(() => onPress())
    .onFinalize(() => setIsTapPressed(false));

  return (
    <GestureDetector gesture={tap}>
      <SingleTouchButton {...pressableProps} {...(!usesTapGesture && { onPress, onPressIn })}>
        {(isPressed) => children(isPressed || isTapPressed)}
      </SingleTouchButton>
    </GestureDetector>
  );
}
