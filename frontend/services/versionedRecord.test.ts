import { expect, test } from 'vitest';
import { object, string } from 'yup';

import { decodeRecord, encodeRecord } from './versionedRecord';

const schema = object({ name: string().required() });

test('an encoded record decodes to its data', () => {
  expect(decodeRecord(encodeRecord({ name: 'Front' }), schema)).toEqual({ name: 'Front' });
});

test.each([
  ['a newer format version', '{"formatVersion":2,"data":{"name":"Front"}}'],
  ['no format version', '{"data":{"name":"Front"}}'],
  ['no data', '{"formatVersion":1}'],
  ['a field of the wrong type', '{"formatVersion":1,"data":{"name":7}}'],
  ['truncated JSON', '{"formatVersion":1,"da'],
  ['the value null', 'null'],
])('a record with %s is unreadable', (_condition, text) => {
  expect(decodeRecord(text, schema)).toBeNull();
});
