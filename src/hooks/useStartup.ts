import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { AppServices } from '@/lib/services';
import { type AppStores, loadAppStores } from '@/store/appStores';
import { fonts } from '@/theme';

const FONT_ASSETS = {
  [fonts.text]: require('../../assets/fonts/DotGothic16-Regular.ttf') as number,
  [fonts.display]: require('../../assets/fonts/PressStart2P-Regular.ttf') as number,
};

/** Loads the fonts and stored data behind the splash screen. Returns true when both are done. */
export function useStartup(stores: AppStores, services: AppServices): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const fontLoad = loadAsync(FONT_ASSETS).catch(services.reporter.reportError);
    void Promise.all([fontLoad, loadAppStores(stores, services)]).then(() => setIsReady(true));
  }, [stores, services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
