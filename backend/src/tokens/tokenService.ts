import type { CreateTokenRequest, UpdateTokenRequest } from '@dingdot/contract/schemas/tokens';
import { DOT_LIMITS } from '@dingdot/contract/tiers';
import type { Clock } from '@dingdot/contract/time';

import { ApiError } from '../core/apiError';
import type { Store } from '../core/store';
import { getNextTimestamp } from '../core/timestamps';
import type { Owner } from '../owners/ownerRepository';
import { generateToken, isWellFormedToken } from './tokenFormat';
import type { TokenRecord, TokenRepository } from './tokenRepository';

/** `isNew` is false when a repeated request returns the token of the first one. */
export interface IssuedToken {
  record: TokenRecord;
  isNew: boolean;
}

function assertPremium(owner: Owner): void {
  if (owner.tier !== 'premium') throw new ApiError('premium_required');
}

function assertBelowDotLimit(owner: Owner, dotCount: number): void {
  if (dotCount < DOT_LIMITS[owner.tier]) return;
  throw new ApiError(owner.tier === 'free' ? 'premium_required' : 'dot_limit_reached');
}

async function getOwnedToken(tokens: TokenRepository, ownerId: string, token: string) {
  const record = isWellFormedToken(token) ? await tokens.find(token) : null;
  if (record?.ownerId !== ownerId) throw new ApiError('not_found');
  return record;
}

export function createTokenService({ store, clock }: { store: Store; clock: Clock }) {
  function createTokenFields(previous: TokenRecord | null) {
    return {
      token: generateToken(),
      version: (previous?.version ?? 0) + 1,
      recentRingTimes: [],
      createdAt: clock.now(),
      revokedAt: null,
    };
  }

  function markRevoked(tokens: TokenRepository, token: string) {
    return tokens.update(token, { active: false, revokedAt: clock.now() });
  }

  return {
    listTokens(ownerId: string): Promise<TokenRecord[]> {
      return store.tokens.listUnrevoked(ownerId);
    },

    createToken(ownerId: string, request: CreateTokenRequest): Promise<IssuedToken> {
      return store.withOwnerLock(ownerId, async ({ tokens }, owner) => {
        const previous = await tokens.findLatest(ownerId, request.dotId);
        if (previous && !previous.revokedAt) return { record: previous, isNew: false };

        // Replacing a revoked token is a rotation.
        if (previous || request.photosAllowed) assertPremium(owner);
        const dots = await tokens.listUnrevoked(ownerId);
        assertBelowDotLimit(owner, dots.length);

        const record: TokenRecord = {
          ...request,
          ...createTokenFields(previous),
          ownerId,
          active: true,
          pausedByDowngrade: false,
          // Unique per owner, so that "the oldest dot" is never ambiguous.
          dotCreatedAt:
            previous?.dotCreatedAt ??
            getNextTimestamp(dots.at(-1)?.dotCreatedAt ?? null, clock.now()),
        };
        await tokens.insert(record);
        return { record, isNew: true };
      });
    },

    rotateToken(ownerId: string, token: string): Promise<IssuedToken> {
      return store.withOwnerLock(ownerId, async ({ tokens }, owner) => {
        const previous = await getOwnedToken(tokens, ownerId, token);
        if (previous.revokedAt) {
          const latest = await tokens.findLatest(ownerId, previous.dotId);
          const isRetry = latest?.version === previous.version + 1 && !latest.revokedAt;
          if (!isRetry) throw new ApiError('not_found');
          return { record: latest, isNew: false };
        }

        assertPremium(owner);
        const record = { ...previous, ...createTokenFields(previous) };
        await markRevoked(tokens, token);
        await tokens.insert(record);
        return { record, isNew: true };
      });
    },

    updateToken(ownerId: string, token: string, request: UpdateTokenRequest): Promise<TokenRecord> {
      return store.withOwnerLock(ownerId, async ({ tokens }, owner) => {
        const record = await getOwnedToken(tokens, ownerId, token);
        if (record.revokedAt) throw new ApiError('not_found');

        if (request.photosAllowed) assertPremium(owner);
        if (request.active && !record.active) {
          const dots = await tokens.listUnrevoked(ownerId);
          assertBelowDotLimit(owner, dots.filter((dot) => dot.active).length);
        }

        // Once the owner has chosen a status, an upgrade does not change it.
        const pausedByDowngrade = record.pausedByDowngrade && request.active === undefined;
        const changes = { ...request, pausedByDowngrade };
        await tokens.update(token, changes);
        return { ...record, ...changes };
      });
    },

    revokeToken(ownerId: string, token: string): Promise<void> {
      return store.withOwnerLock(ownerId, async ({ tokens }) => {
        const record = await getOwnedToken(tokens, ownerId, token);
        if (!record.revokedAt) await markRevoked(tokens, token);
      });
    },

    deleteDotTokens(ownerId: string, dotId: string): Promise<void> {
      return store.withOwnerLock(ownerId, ({ tokens }) => tokens.deleteByDot(ownerId, dotId));
    },
  };
}

export type TokenService = ReturnType<typeof createTokenService>;
