import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../types/services.types';
import type { ConnectionState, NotebookState, Stores } from '../types/stores.types';

export interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const context = useContext(AppContext);
  if (context === null) throw new Error('useAppContext was called outside AppContext.');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useActions(): Stores['actions'] {
  return useAppContext().stores.actions;
}

/** `selector` must return a stable value; wrap one that builds an array or object in `useShallow`. */
export function useNotebook<Selection>(selector: (state: NotebookState) => Selection): Selection {
  return useStore(useAppContext().stores.notebook, selector);
}

export function useConnection<Selection>(selector: (state: ConnectionState) => Selection): Selection {
  return useStore(useAppContext().stores.connection, selector);
}

/** Whether a request to the ministry can be sent now. */
export function useCanFetch(): boolean {
  return useConnection(({ isOnline, apiKeyStatus }) => isOnline && apiKeyStatus === 'available');
}
