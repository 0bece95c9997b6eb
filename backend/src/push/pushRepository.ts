export interface PendingPush {
  /** For a ring, the event's id. */
  id: string;
  ownerId: string;
  /** Null for an account notice. */
  dotId: string | null;
  title: string;
  body: string;
  /** Includes the attempt in progress. */
  attemptCount: number;
  createdAt: Date;
  dueAt: Date;
}

export interface PushRepository {
  insert(push: PendingPush): Promise<void>;
  /**
   * Returns pushes that are due at `now`, after moving their due time to `leaseUntil` and
   * incrementing their attempt count. Concurrent calls return disjoint sets.
   */
  leaseDue(query: { now: Date; leaseUntil: Date; limit: number }): Promise<PendingPush[]>;
  reschedule(pushId: string, dueAt: Date): Promise<void>;
  delete(pushId: string): Promise<void>;
}
