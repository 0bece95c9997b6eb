import { useStore } from 'zustand';

import { selectIsOffline } from '../services/api/connectionStore';
import { useAppContainer } from './useAppContainer';

export function useIsOffline(): boolean {
  return useStore(useAppContainer().connectionStore, selectIsOffline);
}
