import escapeHtml from 'escape-html';
import { toString as renderQrCode } from 'qrcode';

import { brand } from '../../theme/brand';
import { INNER_ARCS, OUTER_ARCS } from '../ui/markPaths';
import { layOutName } from './nameLayout';
import { ERROR_CORRECTION_LEVEL, QUIET_ZONE_MODULES } from './qrGeometry';

const NAME_BOX = { width: 460, centerY: 116, maxFontSize: 58 };

/**
 * Returns the sign as an HTML document. iOS prints on 612 × 792 pt without margins, ignores
 * `@page`, omits CSS backgrounds and scales CSS lengths by 0.8. So the sign is one SVG that takes
 * the page's width, includes its margins, and is a little shorter than Letter and thus than A4.
 */
export async function renderDoorSign(name: string, ringUrl: string): Promise<string> {
  const codeSvg = await renderQrCode(ringUrl, {
    type: 'svg',
    errorCorrectionLevel: ERROR_CORRECTION_LEVEL,
    margin: QUIET_ZONE_MODULES,
  });
  const { fontSize, lines } = layOutName(name, NAME_BOX);
  const nameSvg = lines
    .map(({ text, baselineY }) => `<text x="306" y="${baselineY}">${escapeHtml(text)}</text>`)
    .join('');

  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>${escapeHtml(name)}</title>
  <style>
    @page { margin: 0; }
    body { margin: 0; font-family: system-ui, sans-serif; }
    body > svg { display: block; width: 100%; }
  </style>
</head>
<body>
  <svg viewBox="0 0 612 770" fill="${brand.black}" text-anchor="middle">
    <g fill="none" stroke="${brand.black}">
      <rect x="42" y="42" width="528" height="708" rx="32" stroke-width="2.5" />
      <path d="M84 580h196M332 580h196" stroke-width="0.75" />
      <circle cx="160" cy="662" r="54" stroke-width="1.5" stroke-dasharray="5 4.98" />
    </g>

    <g font-size="${fontSize}" font-weight="700">${nameSvg}</g>
    <rect x="156" y="180" width="300" height="52" rx="26" />
    <text x="306" y="215" font-size="25" font-weight="700" fill="${brand.white}">Tap or scan to ring</text>
    <svg x="141" y="238" width="330" height="330">${codeSvg}</svg>
    <text x="306" y="584" font-size="15">or</text>

    <g transform="translate(136 629)">
      <circle cx="24" cy="24" r="7.5" />
      <path d="${INNER_ARCS}${OUTER_ARCS}" fill="none" stroke="${brand.black}" stroke-width="3.2" stroke-linecap="round" />
    </g>
    <text x="160" y="692" font-size="10">Sticker here</text>
    <g text-anchor="start">
      <text x="238" y="648" font-size="21" font-weight="700">Tap the sticker</text>
      <text x="238" y="672" font-size="15">Hold your unlocked phone against it.</text>
      <text x="238" y="693" font-size="15">No app or account needed.</text>
    </g>
  </svg>
</body>
</html>`;
}
