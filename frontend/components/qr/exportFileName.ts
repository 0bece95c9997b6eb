const WORDS = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
/** At 4 bytes each, these and the title stay within the 255 bytes that a file name may have. */
const MAX_NAME_CODE_POINTS = 50;

/** Returns a name such as "Door sign - Front door.pdf", with only the words of `dotName`. */
export function buildExportFileName(title: string, dotName: string, extension: string): string {
  const safeName = Array.from(dotName.match(WORDS)?.join(' ') ?? '')
    .slice(0, MAX_NAME_CODE_POINTS)
    .join('');
  return safeName ? `${title} - ${safeName}.${extension}` : `${title}.${extension}`;
}
