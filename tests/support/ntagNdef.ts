// NDEF on an NFC Forum Type 2 tag. This shares no code with the library that the app encodes with.
import { CAPABILITY_PAGE, FIRST_DATA_PAGE, LOCK_PAGE, PAGE_SIZE, type Ntag21x } from './ntag21x';

const NULL_TLV = 0x00;
const NDEF_TLV = 0x03;
const TERMINATOR_TLV = 0xfe;
const LONG_LENGTH_MARKER = 0xff;
const SHORT_RECORD_FLAG = 0x10;
const WELL_KNOWN_TNF = 1;
const URI_PREFIXES = ['', 'http://www.', 'https://www.', 'http://', 'https://'];

function readDataArea(tag: Ntag21x) {
  const start = FIRST_DATA_PAGE * PAGE_SIZE;
  return Buffer.from(tag.memory.slice(start, start + tag.readPage(CAPABILITY_PAGE)[2] * 8));
}

function findNdefTlv(data: Buffer) {
  let offset = 0;
  while (data.readUInt8(offset) !== NDEF_TLV) {
    offset += data[offset] === NULL_TLV ? 1 : 2 + data[offset + 1];
  }
  return offset;
}

export function getNdefState(tag: Ntag21x) {
  const [magicNumber, , , writeAccess] = tag.readPage(CAPABILITY_PAGE);
  if (magicNumber !== 0xe1) return { isFormatted: false, isReadOnly: false, capacity: 0 };

  const data = readDataArea(tag);
  const freeSize = data.length - findNdefTlv(data);
  const headerSize = freeSize - 2 < LONG_LENGTH_MARKER ? 2 : 4;
  return { isFormatted: true, isReadOnly: writeAccess !== 0, capacity: freeSize - headerSize };
}

export function writeNdefMessage(tag: Ntag21x, message: number[]) {
  const data = readDataArea(tag);
  const tlvOffset = findNdefTlv(data);
  const lengthField =
    message.length < LONG_LENGTH_MARKER
      ? [message.length]
      : [LONG_LENGTH_MARKER, message.length >> 8, message.length & 0xff];
  const tlvs = Buffer.from([NDEF_TLV, ...lengthField, ...message, TERMINATOR_TLV]);
  const endOffset = tlvOffset + tlvs.copy(data, tlvOffset);

  for (let offset = 0; offset < endOffset; offset += PAGE_SIZE) {
    tag.writePage(FIRST_DATA_PAGE + offset / PAGE_SIZE, data.subarray(offset, offset + PAGE_SIZE));
  }
}

export function makeNdefReadOnly(tag: Ntag21x) {
  tag.writePage(CAPABILITY_PAGE, [0, 0, 0, 0x0f]);
  tag.writePage(LOCK_PAGE, [0, 0, 0xff, 0xff]);
  tag.writePage(tag.dynamicLockPage, [0xff, 0xff, 0xff, 0]);
}

function readNdefMessage(tag: Ntag21x) {
  const data = readDataArea(tag);
  const tlv = data.subarray(findNdefTlv(data));
  return tlv[1] === LONG_LENGTH_MARKER
    ? tlv.subarray(4, 4 + tlv.readUInt16BE(2))
    : tlv.subarray(2, 2 + tlv[1]);
}

/** Decodes the tag's records, which must have no ID field. */
export function readNdefRecords(tag: Ntag21x) {
  const records = [];
  let bytes = readNdefMessage(tag);
  while (bytes.length > 0) {
    const isShort = (bytes[0] & SHORT_RECORD_FLAG) !== 0;
    const typeStart = isShort ? 3 : 6;
    const payloadStart = typeStart + bytes[1];
    const payloadEnd = payloadStart + (isShort ? bytes[2] : bytes.readUInt32BE(2));
    records.push({
      tnf: bytes[0] & 0x07,
      type: [...bytes.subarray(typeStart, payloadStart)],
      payload: [...bytes.subarray(payloadStart, payloadEnd)],
    });
    bytes = bytes.subarray(payloadEnd);
  }
  return records;
}

/** Returns the URL that another phone opens, or null if the tag does not start with one. */
export function readTagUrl(tag: Ntag21x) {
  const [record] = readNdefRecords(tag);
  if (record?.tnf !== WELL_KNOWN_TNF || String.fromCharCode(...record.type) !== 'U') return null;
  const [prefixCode, ...remainder] = record.payload;
  return URI_PREFIXES[prefixCode] + Buffer.from(remainder).toString('utf8');
}
