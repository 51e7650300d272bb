import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Actions, AppStore } from '@/store/createAppStore';
import type { AppState } from '@/store/state';

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('The app store is missing above this component.');
  return store;
}

export function useAppState<T>(select: (state: AppState) => T): T {
  return useStore(useAppStore().state, select);
}

export function useActions(): Actions {
  return useAppStore().actions;
}
