import type { EventRecord, EventVersion, Photo } from '@dingdot/backend/events/eventRepository';
import type { Device } from '@dingdot/backend/owners/deviceRepository';
import type { Owner } from '@dingdot/backend/owners/ownerRepository';
import type { PendingPush } from '@dingdot/backend/push/pushRepository';
import type { SubscriptionRecord } from '@dingdot/backend/subscriptions/subscriptionRepository';
import type { TokenRecord } from '@dingdot/backend/tokens/tokenRepository';

/** Rows are replaced and never mutated, so a row that a caller holds is a snapshot. */
class MemoryTable<Row> extends Map<string, Row> {
  filterRows(predicate: (row: Row) => boolean): Row[] {
    return [...this.values()].filter(predicate);
  }

  updateRow(key: string, changes: Partial<Row>): void {
    const row = this.get(key);
    if (row) this.set(key, { ...row, ...changes });
  }

  deleteRows(predicate: (row: Row) => boolean): void {
    for (const [key, row] of this) if (predicate(row)) this.delete(key);
  }
}

export function createMemoryTables() {
  return {
    devices: new MemoryTable<Device>(),
    events: new MemoryTable<EventRecord & { idempotencyKey?: string; photo?: Photo }>(),
    owners: new MemoryTable<Owner>(),
    pushes: new MemoryTable<PendingPush>(),
    subscriptionLinks: new MemoryTable<{ subscriptionId: string; ownerId: string }>(),
    subscriptions: new MemoryTable<SubscriptionRecord>(),
    tokens: new MemoryTable<TokenRecord>(),
    tombstones: new MemoryTable<EventVersion & { ownerId: string }>(),
  };
}

export type MemoryTables = ReturnType<typeof createMemoryTables>;
