import { expect, test } from 'vitest';

import { buildExportFileName } from './exportFileName';

test.each([
  ['Front door', 'QR code - Front door.png'],
  ['A/B', 'QR code - A B.png'],
  ['../Flat #3: 100%?', 'QR code - Flat 3 100.png'],
  ['Café 玄関 दरवाज़ा', 'QR code - Café 玄関 दरवाज़ा.png'],
  ['❤️🏠', 'QR code.png'],
])('the dot name "%s" gives "%s"', (dotName, expectedFileName) => {
  expect(buildExportFileName('QR code', dotName, 'png')).toBe(expectedFileName);
});

test('40 letters with combining marks give a file name of at most 255 bytes', () => {
  const fileName = buildExportFileName('Door sign', '𠀀\u0301\u0302'.repeat(40), 'pdf');

  expect(new TextEncoder().encode(fileName).length).toBeLessThanOrEqual(255);
});
