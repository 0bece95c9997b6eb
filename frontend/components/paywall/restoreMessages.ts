import { getFailureKind } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/errorMessage';

export const RESTORE_MESSAGES = {
  restored: 'Premium is restored',
  nothingToRestore: 'No subscription to restore',
};

export function getRestoreErrorMessage(error: unknown): string {
  return getFailureKind(error) === 'invalidTransaction'
    ? getErrorMessage(error)
    : "Couldn't restore purchases. Try again.";
}
