import { createContext, use } from 'react';

import type { AppServices } from '@/lib/services';
import type { AppStores } from '@/store/appStores';

interface AppContextValue {
  services: AppServices;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | undefined>(undefined);

function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (!context) throw new Error('AppContext has no provider above this component');
  return context;
}

export function useAppServices(): AppServices {
  return useAppContext().services;
}

export function useAppStores(): AppStores {
  return useAppContext().stores;
}
