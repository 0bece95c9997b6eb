import { REPLY_TEXTS } from '@dingdot/contract/replies';
import { formatISO9075 } from 'date-fns/formatISO9075';
import Papa from 'papaparse';

import type { CachedEvent } from './events';
import { UNKNOWN_DOT_NAME } from './eventText';

/** Without it, Excel reads the file in the system's legacy encoding instead of UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const COLUMN_NAMES = ['Time', 'Dot', 'Photo', 'Read', 'Reply', 'Note'];

/**
 * Matches each position where a spreadsheet could start a formula. Where the list separator is a
 * semicolon, Excel ignores these quotes and starts a new cell at each semicolon in a text.
 */
const FORMULA_START = /(^|;)(?=[\s"]*[=+\-@＝＋－＠])/g;

function escapeFormulas(text: string): string {
  return text.replace(FORMULA_START, "$1'");
}

/** Times are in the device's time zone, in the format that spreadsheets parse in every locale. */
export function buildLogCsv(events: CachedEvent[], dotNames: Map<string, string>): string {
  const rows = events.map((event) => [
    formatISO9075(event.createdAt),
    escapeFormulas(dotNames.get(event.dotId) ?? UNKNOWN_DOT_NAME),
    event.hasPhoto ? 'Yes' : 'No',
    event.read ? 'Yes' : 'No',
    event.reply ? REPLY_TEXTS[event.reply] : '',
    escapeFormulas(event.note ?? ''),
  ]);
  return BYTE_ORDER_MARK + Papa.unparse([COLUMN_NAMES, ...rows]);
}
