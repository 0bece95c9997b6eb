import { create } from 'zustand';

interface LogFilterState {
  /** The dot that the Log is limited to; null for all dots. */
  dotId: string | null;
  setDotId: (dotId: string | null) => void;
}

export const useLogFilterStore = create<LogFilterState>()((set) => ({
  dotId: null,
  setDotId: (dotId) => set({ dotId }),
}));
