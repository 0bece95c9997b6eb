import type { TagFailure } from '../../services/ports';

export type TagOperation = 'write' | 'lock';

export type TagStep =
  | { name: 'scanning'; operation: TagOperation }
  | { name: 'failed'; operation: TagOperation; failure: TagFailure }
  | { name: 'written' | 'confirmingLock' | 'locked' };
