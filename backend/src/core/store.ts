import type { EventRepository } from '../events/eventRepository';
import type { DeviceRepository } from '../owners/deviceRepository';
import type { Owner, OwnerRepository } from '../owners/ownerRepository';
import type { PushRepository } from '../push/pushRepository';
import type { RingRepository } from '../rings/ringRepository';
import type { SubscriptionRepository } from '../subscriptions/subscriptionRepository';
import type { TokenRepository } from '../tokens/tokenRepository';
import { ApiError } from './apiError';

export interface Repositories {
  devices: DeviceRepository;
  events: EventRepository;
  owners: OwnerRepository;
  pushes: PushRepository;
  rings: RingRepository;
  subscriptions: SubscriptionRepository;
  tokens: TokenRepository;
}

export interface Store extends Repositories {
  /**
   * Runs `operation` in a transaction that locks the owner and increments its revision. This
   * orders an owner's writes and prevents deadlocks. Rejects with `OwnerNotFoundError`.
   */
  withOwnerLock<T>(
    ownerId: string,
    operation: (transaction: Repositories, owner: Owner) => Promise<T>,
  ): Promise<T>;
  /** Runs `operation` in a transaction that locks `subscriptionId`, stored or not. */
  withSubscriptionLock<T>(
    subscriptionId: string,
    operation: (transaction: Repositories) => Promise<T>,
  ): Promise<T>;
  /** Rejects if the storage does not answer. */
  checkHealth(): Promise<void>;
}

export class OwnerNotFoundError extends ApiError {
  constructor() {
    super('unauthorized');
  }
}

/** A rejection handler for work on an owner who may have been erased in the meantime. */
export function ignoreMissingOwner(error: unknown): null {
  if (error instanceof OwnerNotFoundError) return null;
  throw error;
}
