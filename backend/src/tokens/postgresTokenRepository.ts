import { and, desc, eq, isNull } from 'drizzle-orm';

import type { Database } from '../core/database';
import { tokens } from '../core/schema';
import type { TokenRepository } from './tokenRepository';

function matchDot(ownerId: string, dotId: string) {
  return and(eq(tokens.ownerId, ownerId), eq(tokens.dotId, dotId));
}

export function createPostgresTokenRepository(database: Database): TokenRepository {
  return {
    async find(token) {
      const [record] = await database.select().from(tokens).where(eq(tokens.token, token));
      return record ?? null;
    },

    async findLatest(ownerId, dotId) {
      const [record] = await database
        .select()
        .from(tokens)
        .where(matchDot(ownerId, dotId))
        .orderBy(desc(tokens.version))
        .limit(1);
      return record ?? null;
    },

    listUnrevoked(ownerId) {
      return database
        .select()
        .from(tokens)
        .where(and(eq(tokens.ownerId, ownerId), isNull(tokens.revokedAt)))
        .orderBy(tokens.dotCreatedAt);
    },

    async insert(record) {
      await database.insert(tokens).values(record);
    },

    async update(token, changes) {
      await database.update(tokens).set(changes).where(eq(tokens.token, token));
    },

    async deleteByDot(ownerId, dotId) {
      await database.delete(tokens).where(matchDot(ownerId, dotId));
    },
  };
}
