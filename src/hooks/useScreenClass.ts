import { useWindowDimensions } from 'react-native';

import { MIN_TABLET_SIZE } from '@/theme/consoleScale';

/** Classifies the window by the room that it leaves after the console has been scaled. */
export function useScreenClass(): 'smallPhone' | 'phone' | 'tablet' {
  const { width, height } = useWindowDimensions();
  if (width < MIN_TABLET_SIZE.width) return 'smallPhone';
  return height < MIN_TABLET_SIZE.height ? 'phone' : 'tablet';
}
