/** The total size of the photos that one process holds before it has decoded them. */
const MAX_BUFFERED_BYTES = 16 * 1024 * 1024;

/** One upload's share of the budget. */
export interface Reservation {
  /** Returns false, and reserves nothing, if the budget has no room for `byteCount`. */
  tryGrow(byteCount: number): boolean;
  release(): void;
}

export function createUploadBudget() {
  let availableBytes = MAX_BUFFERED_BYTES;

  return {
    createReservation(): Reservation {
      let reservedBytes = 0;
      return {
        tryGrow(byteCount) {
          if (byteCount > availableBytes) return false;
          availableBytes -= byteCount;
          reservedBytes += byteCount;
          return true;
        },
        release() {
          availableBytes += reservedBytes;
          reservedBytes = 0;
        },
      };
    },
  };
}
