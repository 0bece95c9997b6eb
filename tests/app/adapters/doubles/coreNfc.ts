// Follows RNNfcManager.swift of react-native-nfc-manager, whose JavaScript runs unchanged.
import { NativeModules } from 'react-native';

import type { Ntag21x } from '../../../support/ntag21x';
import {
  getNdefState,
  makeNdefReadOnly,
  readNdefRecords,
  writeNdefMessage,
} from '../../../support/ntagNdef';

/** `NFCReaderError` codes, in the form in which the native module reports them. */
export const NFC_ERRORS = {
  tagConnectionLost: 'NFCError:100',
  userCancelled: 'NFCError:200',
  sessionTimeout: 'NFCError:201',
  systemBusy: 'NFCError:203',
  zeroLengthMessage: 'NFCError:403',
};

type Callback = (error?: string | null, result?: unknown) => void;

function createState() {
  return {
    hasHardware: true,
    /** A tag that is already at the phone when a session begins. */
    tag: null as Ntag21x | null,
    session: null as { pendingRequest: Callback | null } | null,
    /** The texts that the system's sheet has shown, in order. */
    sheetTexts: [] as string[],
    hasSheetShownError: false,
  };
}

export const coreNfc = createState();

beforeEach(() => {
  Object.assign(coreNfc, createState());
});

/** Ends the session as iOS does, for example after Cancel in the system's sheet. */
export function invalidateSession(error: string) {
  const pendingRequest = coreNfc.session?.pendingRequest;
  coreNfc.session = null;
  pendingRequest?.(error);
}

function accessTag(callback: Callback, command: (tag: Ntag21x) => unknown) {
  if (!coreNfc.session || !coreNfc.tag) return callback('No ndef available');
  try {
    callback(null, command(coreNfc.tag));
  } catch {
    callback(NFC_ERRORS.tagConnectionLost);
  }
}

NativeModules.NfcManager = {
  addListener() {},
  removeListeners() {},
  isSupported: (_technology: string, callback: Callback) => callback(null, coreNfc.hasHardware),
  start: (callback: Callback) =>
    callback(coreNfc.hasHardware ? null : 'Not support in this device'),

  requestTechnology(_technologies: string[], { alertMessage }, callback: Callback) {
    if (coreNfc.session) return callback('Duplicated registration');
    coreNfc.session = { pendingRequest: coreNfc.tag ? null : callback };
    coreNfc.sheetTexts.push(alertMessage);
    if (coreNfc.tag) callback(null, 'Ndef');
  },
  cancelTechnologyRequest(callback: Callback) {
    if (!coreNfc.session) return callback('Not even registered');
    invalidateSession(NFC_ERRORS.userCancelled);
    callback();
  },
  setAlertMessage(message: string, callback: Callback) {
    if (!coreNfc.session) return callback('Not even registered');
    coreNfc.sheetTexts.push(message);
    callback();
  },
  invalidateSessionWithError(message: string, callback: Callback) {
    if (!coreNfc.session) return callback('No active session');
    coreNfc.sheetTexts.push(message);
    coreNfc.hasSheetShownError = true;
    invalidateSession(NFC_ERRORS.userCancelled);
    callback();
  },

  queryNdefStatus: (callback: Callback) =>
    accessTag(callback, (tag) => {
      const { isFormatted, isReadOnly, capacity } = getNdefState(tag);
      if (!isFormatted) return { status: 1, capacity };
      return { status: isReadOnly ? 3 : 2, capacity };
    }),
  getNdefMessage(callback: Callback) {
    const isBlank = coreNfc.tag && readNdefRecords(coreNfc.tag).length === 0;
    if (isBlank) return callback(NFC_ERRORS.zeroLengthMessage);
    accessTag(callback, (tag) => ({ ndefMessage: readNdefRecords(tag) }));
  },
  writeNdefMessage: (bytes: number[], _options: object, callback: Callback) =>
    accessTag(callback, (tag) => writeNdefMessage(tag, bytes)),
  makeReadOnly: (callback: Callback) => accessTag(callback, makeNdefReadOnly),
};
