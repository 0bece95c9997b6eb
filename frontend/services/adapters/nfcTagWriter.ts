import NfcManager, { NfcError, NfcTech } from 'react-native-nfc-manager';

import type { TagResult, TagWriter } from '../ports';
import {
  TAG_FAILURE_MESSAGES,
  TAG_LOCKED_MESSAGE,
  TAG_PROMPT,
  TAG_WRITTEN_MESSAGE,
} from '../tagMessages';
import { lockConnectedTag, writeConnectedTag } from './nfcTagOperations';

const RESULTS_BY_ERROR_CLASS: [typeof NfcError.NfcErrorBase, TagResult][] = [
  [NfcError.UserCancel, 'cancelled'],
  [NfcError.Timeout, 'cancelled'],
  [NfcError.SessionInvalidated, 'cancelled'],
  [NfcError.UnsupportedFeature, 'unsupported'],
  [NfcError.TagNotWritable, 'notWritable'],
  [NfcError.TagSizeTooSmall, 'notWritable'],
  [NfcError.TagConnectionLost, 'connectionLost'],
  [NfcError.TagNotConnected, 'connectionLost'],
  [NfcError.RetryExceeded, 'connectionLost'],
];

/** Dismisses the system's sheet with the text for `result`. */
async function closeSession(result: TagResult, successMessage: string): Promise<void> {
  try {
    if (result === 'succeeded') {
      await NfcManager.setAlertMessageIOS(successMessage);
    } else if (result !== 'cancelled') {
      await NfcManager.invalidateSessionWithErrorIOS(TAG_FAILURE_MESSAGES[result]);
    }
  } catch {
    // These calls reject only if the session has already ended, which does not change `result`.
  }
  await NfcManager.cancelTechnologyRequest();
}

export function createNfcTagWriter(): TagWriter {
  let isCancelled = false;

  function mapError(error: unknown): TagResult {
    if (isCancelled) return 'cancelled';
    const entry = RESULTS_BY_ERROR_CLASS.find(([errorClass]) => error instanceof errorClass);
    return entry?.[1] ?? 'failed';
  }

  /** Shows the system's sheet and resolves with 'succeeded' once a tag is connected. */
  async function openSession(): Promise<TagResult> {
    if (!(await NfcManager.isSupported())) return 'unsupported';
    await NfcManager.start();
    if (isCancelled) return 'cancelled';
    await NfcManager.requestTechnology(NfcTech.Ndef, { alertMessage: TAG_PROMPT });
    return 'succeeded';
  }

  async function runSession(operation: () => Promise<TagResult>, successMessage: string) {
    isCancelled = false;
    const openResult = await openSession().catch(mapError);
    if (openResult !== 'succeeded') return openResult;

    const result = await operation().catch(mapError);
    await closeSession(result, successMessage);
    return result;
  }

  return {
    isSupported: () => NfcManager.isSupported(),
    writeUrl: (url) => runSession(() => writeConnectedTag(url), TAG_WRITTEN_MESSAGE),
    lockTag: (expectedUrl) => runSession(() => lockConnectedTag(expectedUrl), TAG_LOCKED_MESSAGE),
    async cancelSession() {
      isCancelled = true;
      await NfcManager.cancelTechnologyRequest();
    },
  };
}
