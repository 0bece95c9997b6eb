/** Returns the `code` with which an Expo module rejected, or '' if `error` has none. */
export function getNativeErrorCode(error: unknown): string {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && typeof error.code === 'string' ? error.code : '';
}
