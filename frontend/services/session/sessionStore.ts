import { createStore } from 'zustand/vanilla';

import { getFailureKind } from '../api/apiError';
import { CloudStoreError } from '../cloudStoreError';
import { UnreadableRecordError } from '../versionedRecord';

export type SessionFailure =
  | 'cloudUnavailable'
  | 'cloudFull'
  | 'cloudUnreachable'
  | 'backendUnreachable'
  | 'unreadableRecord'
  | 'failed';

export type SessionState =
  | { status: 'starting' | 'welcome' | 'connecting' }
  | { status: 'blocked'; failure: SessionFailure }
  | { status: 'notificationPrompt' | 'ready'; ownerToken: string };

export function createSessionStore() {
  return createStore<SessionState>(() => ({ status: 'starting' }));
}

export type SessionStore = ReturnType<typeof createSessionStore>;

/** Returns null unless the session is ready, so that no data loads for an unconfirmed owner. */
export function selectOwnerToken(state: SessionState): string | null {
  return state.status === 'ready' ? state.ownerToken : null;
}

export function classifySessionFailure(error: unknown): SessionFailure {
  if (error instanceof UnreadableRecordError) return 'unreadableRecord';
  if (error instanceof CloudStoreError) {
    if (error.code === 'notSignedIn') return 'cloudUnavailable';
    return error.code === 'quotaExceeded' ? 'cloudFull' : 'cloudUnreachable';
  }
  return getFailureKind(error) === 'offline' ? 'backendUnreachable' : 'failed';
}
