/** The latest known transaction of one App Store subscription. */
export interface SubscriptionRecord {
  /** The environment and the original transaction id; ids are unique only per environment. */
  id: string;
  productId: string;
  purchasedAt: Date;
  signedAt: Date;
  expiresAt: Date;
  revokedAt: Date | null;
  gracePeriodExpiresAt: Date | null;
  /** Decided when the transaction arrives, and never by a timer. */
  isEntitled: boolean;
}

export interface SubscriptionRepository {
  find(subscriptionId: string): Promise<SubscriptionRecord | null>;
  /** Returns the owner's subscriptions, entitled ones first, then by descending expiry. */
  listByOwner(ownerId: string): Promise<SubscriptionRecord[]>;
  listOwnerIds(subscriptionId: string): Promise<string[]>;
  save(record: SubscriptionRecord): Promise<void>;
  /** Rejects with `OwnerNotFoundError` if the owner has been erased. */
  linkOwner(subscriptionId: string, ownerId: string): Promise<void>;
  deleteIfUnlinked(subscriptionId: string): Promise<void>;
}
