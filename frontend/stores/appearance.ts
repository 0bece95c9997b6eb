import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type AppearanceMode = 'system' | 'light' | 'dark';

interface AppearanceState {
  appearance: AppearanceMode;
  setAppearance: (appearance: AppearanceMode) => void;
}

export const useAppearanceStore = create<AppearanceState>()(
  persist(
    (set) => ({
      appearance: 'system',
      setAppearance: (appearance) => void set({ appearance }),
    }),
    { name: 'appearance', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
