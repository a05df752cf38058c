import { useEffect, useEffectEvent, useState } from 'react';

const REPEAT_INTERVAL_MS = 70;

interface HoldHandlers {
  onLongPress: () => void;
  onPressOut: () => void;
}

/** Returns handlers that repeat `onPress` while a button is held, until it is `disabled`. */
export function useRepeatingPress(onPress: () => void, disabled: boolean): HoldHandlers {
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(() => (disabled ? setIsHeld(false) : onPress()));

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return { onLongPress: () => setIsHeld(true), onPressOut: () => setIsHeld(false) };
}
