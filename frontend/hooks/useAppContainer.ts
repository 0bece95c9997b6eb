import { createContext, use } from 'react';

import type { AppContainer } from '../services/appContainer';

export const AppContainerContext = createContext<AppContainer | null>(null);

export function useAppContainer(): AppContainer {
  const container = use(AppContainerContext);
  if (!container) throw new Error('useAppContainer must be called inside App');
  return container;
}
