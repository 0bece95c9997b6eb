import { expect, test } from 'vitest';

import { layOutName } from './nameLayout';

const BOX = { width: 880, centerY: 100, maxFontSize: 92 };

function getLineTexts(name: string) {
  return layOutName(name, BOX).lines.map(({ text }) => text);
}

test('a short name takes one line at the largest size', () => {
  expect(layOutName('Front door', BOX)).toMatchObject({
    fontSize: BOX.maxFontSize,
    lines: [{ text: 'Front door' }],
  });
});

test('a long name wraps at the space nearest to its middle', () => {
  expect(getLineTexts('Side entrance of the old paper factory')).toEqual([
    'Side entrance of the',
    'old paper factory',
  ]);
});

test('a long name without spaces wraps between whole emoji', () => {
  const family = '👨‍👩‍👧‍👦';

  expect(getLineTexts(family.repeat(39))).toEqual([family.repeat(20), family.repeat(19)]);
});

test('wide characters get a smaller font than as many narrow ones', () => {
  const wideLayout = layOutName('W'.repeat(40), BOX);
  const narrowLayout = layOutName('i'.repeat(40), BOX);

  expect(wideLayout.fontSize).toBeLessThan(narrowLayout.fontSize);
});
