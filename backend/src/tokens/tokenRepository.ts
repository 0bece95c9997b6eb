export interface TokenRecord {
  token: string;
  ownerId: string;
  dotId: string;
  version: number;
  label: string;
  /** False for a paused or revoked token. */
  active: boolean;
  pausedByDowngrade: boolean;
  notesAllowed: boolean;
  photosAllowed: boolean;
  /** The rate limit's state, oldest first. It is separate from events, which can be deleted. */
  recentRingTimes: Date[];
  createdAt: Date;
  dotCreatedAt: Date;
  revokedAt: Date | null;
}

type TokenChanges = Partial<
  Pick<
    TokenRecord,
    'label' | 'active' | 'pausedByDowngrade' | 'notesAllowed' | 'photosAllowed' | 'revokedAt'
  >
>;

export interface TokenRepository {
  find(token: string): Promise<TokenRecord | null>;
  /** Returns the dot's token with the highest version, revoked or not. */
  findLatest(ownerId: string, dotId: string): Promise<TokenRecord | null>;
  /** Returns one token per dot, oldest dot first. */
  listUnrevoked(ownerId: string): Promise<TokenRecord[]>;
  insert(record: TokenRecord): Promise<void>;
  update(token: string, changes: TokenChanges): Promise<void>;
  deleteByDot(ownerId: string, dotId: string): Promise<void>;
}
