import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_NOTE_LENGTH } from './limits';

const LINE_BREAKS_AND_TABS = /\r\n|[\t\n\v\f\r\u0085\u2028\u2029]/g;
// Other format characters stay, because emoji sequences and several scripts need joiners.
const CONTROLS_AND_BIDI_OVERRIDES = /[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;
const UNPAIRED_SURROGATES = /\p{Cs}/gu;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Counts grapheme clusters, so that an emoji sequence is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns the first `maxLength` grapheme clusters of `text`. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;

  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.length === maxLength) break;
    graphemes.push(grapheme);
  }
  return graphemes.join('');
}

/** Returns `text` as one trimmed line without control characters; '' if nothing is visible. */
export function cleanText(text: string): string {
  const line = text
    .replace(UNPAIRED_SURROGATES, '')
    .replace(LINE_BREAKS_AND_TABS, ' ')
    .replace(CONTROLS_AND_BIDI_OVERRIDES, '')
    .trim();
  return VISIBLE_CHARACTER.test(line) ? line : '';
}

/** Returns the note as it is stored, or null if it is blank. */
export function cleanNote(text: string): string | null {
  // The second pass trims a space that truncation leaves at the end.
  return cleanText(truncateText(cleanText(text), MAX_NOTE_LENGTH)) || null;
}
