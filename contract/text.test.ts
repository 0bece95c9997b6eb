import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { cleanNote, countCharacters } from './text';

test.each([
  ['surrounding spaces are trimmed', '  Parcel \u00a0', 'Parcel'],
  ['each kind of line break becomes one space', 'a\r\nb\nc\rd\u2028e\tf', 'a b c d e f'],
  ['control characters are removed', 'Par\0c\u001bel\u007f', 'Parcel'],
  ['bidirectional overrides are removed', '\u202eParcel\u2069', 'Parcel'],
  ['an unpaired surrogate is removed', 'Parcel\ud83d', 'Parcel'],
  ['joiners stay', '👩‍👩‍👧 می\u200cخواهم', '👩‍👩‍👧 می\u200cخواهم'],
  ['whitespace alone is no note', ' \n\t', null],
  ['invisible characters alone are no note', '\u200b\u200d\u3164', null],
  ['the cut falls between emoji sequences', '🇩🇪'.repeat(281), '🇩🇪'.repeat(280)],
  ['a space at the cut is trimmed', `${'x'.repeat(279)} y`, 'x'.repeat(279)],
])('%s', (_name, input, expected) => {
  expect(cleanNote(input)).toBe(expected);
});

describe('for any input, the cleaned note', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 2 }),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
    fc.constantFrom(' ', '\r\n', '\0', '\u202e', '\u200d', '\u0301', '\ud83d', '\udc4d', '👩‍👩‍👧'),
  );
  const note = fc
    .string({ unit, maxLength: 500, size: 'max' })
    .map((text) => cleanNote(text) ?? '');

  function assertForAllNotes(check) {
    fc.assert(
      fc.property(note, (text) => void check(text)),
      { seed: 20270111, numRuns: 300 },
    );
  }

  test('has at most 280 characters', () => {
    assertForAllNotes((text) => expect(countCharacters(text)).toBeLessThanOrEqual(280));
  });

  test('has no control character, override or unpaired surrogate', () => {
    assertForAllNotes((text) => expect(text).not.toMatch(/[\p{Cc}\p{Cs}\u202a-\u202e]/u));
  });

  test('is unchanged by cleaning it again', () => {
    assertForAllNotes((text) => expect(cleanNote(text) ?? '').toBe(text));
  });
});
