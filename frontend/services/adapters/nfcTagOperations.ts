import NfcManager, { Ndef, NdefStatus, NfcError } from 'react-native-nfc-manager';

import type { TagResult } from '../ports';

// These functions act on the tag that the current NFC session is connected to.

/** Resolves with the URL if the tag holds exactly one URI record, and otherwise with null. */
async function readUrl(): Promise<string | null> {
  try {
    const tag = await NfcManager.ndefHandler.getNdefMessage();
    const [record, ...otherRecords] = tag?.ndefMessage ?? [];
    if (!record || otherRecords.length > 0) return null;
    if (!Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_URI)) return null;
    return Ndef.uri.decodePayload(Uint8Array.from(record.payload));
  } catch (error) {
    // Core NFC reports a blank tag as an error.
    if (error instanceof NfcError.ZeroLengthMessage) return null;
    throw error;
  }
}

export async function writeConnectedTag(url: string): Promise<TagResult> {
  const message = Ndef.encodeMessage([Ndef.uriRecord(url)]);
  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  if (status !== NdefStatus.ReadWrite || capacity < message.length) return 'notWritable';

  await NfcManager.ndefHandler.writeNdefMessage(message);
  return (await readUrl()) === url ? 'succeeded' : 'urlMismatch';
}

export async function lockConnectedTag(expectedUrl: string): Promise<TagResult> {
  const { status } = await NfcManager.ndefHandler.getNdefStatus();
  if (status === NdefStatus.NotSupported) return 'notWritable';
  if ((await readUrl()) !== expectedUrl) return 'urlMismatch';

  // A retry finds the tag locked if only the response to the first attempt was lost.
  if (status === NdefStatus.ReadWrite) await NfcManager.ndefHandler.makeReadOnly();
  return 'succeeded';
}
