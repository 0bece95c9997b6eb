export type CloudStoreErrorCode = 'notSignedIn' | 'quotaExceeded' | 'unreachable' | 'failed';

export class CloudStoreError extends Error {
  constructor(
    readonly code: CloudStoreErrorCode,
    options?: ErrorOptions,
  ) {
    super(`CloudStore operation failed with code ${code}`, options);
    this.name = 'CloudStoreError';
  }
}
