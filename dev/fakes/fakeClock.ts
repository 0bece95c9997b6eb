import { createStore } from 'zustand/vanilla';

export type FakeClock = ReturnType<typeof createFakeClock>;

/** Follows the system time until `setTime` stops it. */
export function createFakeClock() {
  const state = createStore(() => ({ fixedTimeMs: null as number | null, offsetMs: 0 }));

  return {
    state,
    now: () => {
      const { fixedTimeMs, offsetMs } = state.getState();
      return new Date((fixedTimeMs ?? Date.now()) + offsetMs);
    },
    setTime: (time: Date | string) =>
      state.setState({ fixedTimeMs: new Date(time).getTime(), offsetMs: 0 }),
    advance: (durationMs: number) =>
      state.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs })),
  };
}
