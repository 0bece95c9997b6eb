import { number, object, type Schema } from 'yup';

const FORMAT_VERSION = 1;

const versionSchema = object({ formatVersion: number().required().oneOf([FORMAT_VERSION]) });

/** The record is damaged, or a newer version of the app wrote it. It must not be overwritten. */
export class UnreadableRecordError extends Error {
  constructor(key: string) {
    super(`Record ${key} does not have format version ${FORMAT_VERSION} or is invalid`);
    this.name = 'UnreadableRecordError';
  }
}

export function encodeRecord(data: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Returns null if `text` is unreadable, which callers must not treat as an absent record. */
export function decodeRecord<Data>(text: string, schema: Schema<Data>): Data | null {
  try {
    const envelope = JSON.parse(text) as { data?: unknown };
    versionSchema.validateSync(envelope, { strict: true });
    return schema.validateSync(envelope.data, { strict: true }) ?? null;
  } catch {
    return null;
  }
}

export function decodeRecordOrThrow<Data>(key: string, text: string, schema: Schema<Data>): Data {
  const data = decodeRecord(text, schema);
  if (data === null) throw new UnreadableRecordError(key);
  return data;
}
