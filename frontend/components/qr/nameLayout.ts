import { countCharacters, truncateText } from '@dingdot/contract/text';

const NARROW_CHARACTERS = /[ ijl.,:'!]/g;
const REGULAR_CHARACTERS = /[0-9a-hkn-vx-z-]/g;
const CAPITAL_CHARACTERS = /[A-LN-VX-Z]/g;
/** Upper bounds in em for the bold system font. `other` covers W, ideographs and emoji. */
const CHARACTER_WIDTHS = { narrow: 0.36, regular: 0.68, capital: 0.82, other: 1.3 };

const LINE_HEIGHT_EM = 1.2;
const BASELINE_OFFSET_EM = 0.35;
/** Two lines take at most this share of `maxFontSize`; one line wraps instead of going below it. */
const WRAPPED_FONT_RATIO = 0.68;

interface NameBox {
  width: number;
  centerY: number;
  maxFontSize: number;
}

function estimateWidthEm(text: string): number {
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  const narrowCount = countMatches(NARROW_CHARACTERS);
  const regularCount = countMatches(REGULAR_CHARACTERS);
  const capitalCount = countMatches(CAPITAL_CHARACTERS);
  const otherCount = countCharacters(text) - narrowCount - regularCount - capitalCount;
  return (
    narrowCount * CHARACTER_WIDTHS.narrow +
    regularCount * CHARACTER_WIDTHS.regular +
    capitalCount * CHARACTER_WIDTHS.capital +
    otherCount * CHARACTER_WIDTHS.other
  );
}

/** Splits at the space nearest to the middle, or at the middle if `name` has no space. */
function splitName(name: string): string[] {
  const middleIndex = truncateText(name, Math.ceil(countCharacters(name) / 2)).length;
  const [splitIndex = middleIndex] = Array.from(name.matchAll(/ /g), ({ index }) => index).sort(
    (left, right) => Math.abs(left - middleIndex) - Math.abs(right - middleIndex),
  );
  return [name.slice(0, splitIndex).trim(), name.slice(splitIndex).trim()];
}

/** Fits `name` into one or two lines of SVG text, which neither wraps nor shrinks by itself. */
export function layOutName(name: string, { width, centerY, maxFontSize }: NameBox) {
  const wrappedFontSize = maxFontSize * WRAPPED_FONT_RATIO;
  const isWrapped = estimateWidthEm(name) * wrappedFontSize > width;
  const texts = isWrapped ? splitName(name) : [name];
  const widestLineEm = Math.max(...texts.map(estimateWidthEm));
  const fontSize = Math.floor(
    Math.min(isWrapped ? wrappedFontSize : maxFontSize, width / widestLineEm),
  );

  const lines = texts.map((text, index) => {
    const offsetEm = (index - (texts.length - 1) / 2) * LINE_HEIGHT_EM + BASELINE_OFFSET_EM;
    return { text, baselineY: Math.round(centerY + offsetEm * fontSize) };
  });
  return { fontSize, lines };
}
