import { createContext, use } from 'react';
import { type ExtractState, useStore } from 'zustand';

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

/** Returns `selector` applied to the named store, and renders again when that value changes. */
export function useAppStore<StoreName extends keyof AppStores, Selection>(
  storeName: StoreName,
  selector: (state: ExtractState<AppStores[StoreName]>) => Selection,
): Selection {
  return useStore(useAppStores()[storeName], selector);
}
