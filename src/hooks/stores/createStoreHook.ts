import { type StoreApi, useStore } from 'zustand';

import type { AppStores } from '@/store/appStores';

import { useAppStores } from '../useAppContext';

/** Returns `selector` applied to a store's state, and renders again when that value changes. */
type StoreHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

export function createStoreHook<State>(
  getStore: (stores: AppStores) => StoreApi<State>,
): StoreHook<State> {
  return function useSelection(selector) {
    return useStore(getStore(useAppStores()), selector);
  };
}
