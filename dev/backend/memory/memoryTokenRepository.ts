import type { TokenRepository } from '@dingdot/backend/tokens/tokenRepository';

import type { MemoryTables } from './memoryTables';

export function createMemoryTokenRepository({ tokens }: MemoryTables): TokenRepository {
  return {
    find: async (token) => tokens.get(token) ?? null,

    findLatest: async (ownerId, dotId) =>
      tokens
        .filterRows((record) => record.ownerId === ownerId && record.dotId === dotId)
        .sort((left, right) => right.version - left.version)[0] ?? null,

    listUnrevoked: async (ownerId) =>
      tokens
        .filterRows((record) => record.ownerId === ownerId && !record.revokedAt)
        .sort((left, right) => left.dotCreatedAt.getTime() - right.dotCreatedAt.getTime()),

    async insert(record) {
      tokens.set(record.token, record);
    },

    update: async (token, changes) => tokens.updateRow(token, changes),

    deleteByDot: async (ownerId, dotId) =>
      tokens.deleteRows((record) => record.ownerId === ownerId && record.dotId === dotId),
  };
}
