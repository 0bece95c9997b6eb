/** What the backend holds for an owner token. */
export type OwnerState = 'unknown' | 'empty' | 'hasDots';

type Resolution = 'adoptCloudToken' | 'replaceCloudToken' | 'keepBoth';

/**
 * Decides between the device's owner token and a different one in iCloud. iCloud wins, unless
 * that would discard an owner that has dots, or the only valid owner.
 */
export function resolveOwnerTokenConflict(device: OwnerState, cloud: OwnerState): Resolution {
  if (cloud === 'unknown') return 'replaceCloudToken';
  if (device !== 'hasDots') return 'adoptCloudToken';
  return cloud === 'hasDots' ? 'keepBoth' : 'replaceCloudToken';
}
