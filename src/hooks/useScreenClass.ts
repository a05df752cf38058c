import { useWindowDimensions } from 'react-native';

const MIN_PHONE_WIDTH = 720;
const MIN_TABLET_HEIGHT = 600;

export function useScreenClass(): 'smallPhone' | 'phone' | 'tablet' {
  const { width, height } = useWindowDimensions();
  if (height >= MIN_TABLET_HEIGHT) return 'tablet';
  return width >= MIN_PHONE_WIDTH ? 'phone' : 'smallPhone';
}
