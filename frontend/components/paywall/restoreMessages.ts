export const RESTORE_MESSAGES = {
  restored: 'Premium is restored',
  nothingToRestore: 'No subscription to restore',
  failed: "Couldn't restore purchases. Try again.",
};
