import { create } from 'qrcode';

/** Still decodes with a quarter of the code damaged, as a printout on a door may be. */
export const ERROR_CORRECTION_LEVEL = 'Q';
/** The blank margin that ISO/IEC 18004 requires on each side. */
export const QUIET_ZONE_MODULES = 4;

/**
 * Returns the size of the largest code that fits `boxSize` with its quiet zone. Modules have an
 * integer size, because antialiasing draws seams between fractional rows.
 */
export function getCodeSize(url: string, boxSize: number): number {
  const moduleCount = create(url, { errorCorrectionLevel: ERROR_CORRECTION_LEVEL }).modules.size;
  const moduleSize = Math.floor(boxSize / (moduleCount + 2 * QUIET_ZONE_MODULES));
  return moduleSize * moduleCount;
}
