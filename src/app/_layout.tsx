import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { colors } from '@/theme';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.screenBackground },
  // From iOS 26 a swipe anywhere goes back, which competes with sliders and the slot pager.
  fullScreenGestureEnabled: false,
};

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};

export default function RootLayout(): ReactNode {
  return (
    <Stack screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="index" options={{ animation: 'fade' }} />
      {/* The iOS back gesture competes with the left pad. */}
      <Stack.Screen name="remote" options={{ animation: 'fade', gestureEnabled: false }} />
      <Stack.Screen name="camera" options={SHEET_OPTIONS} />
      <Stack.Screen name="say" options={SHEET_OPTIONS} />
      <Stack.Screen name="choose-set" options={SHEET_OPTIONS} />
    </Stack>
  );
}
