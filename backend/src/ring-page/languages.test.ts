import { describe, expect, test } from 'vitest';

import { chooseTranslation, TRANSLATIONS } from './languages';

describe('chooseTranslation', () => {
  test.each([
    ['a missing header', undefined, 'en'],
    ['a wildcard', '*', 'en'],
    ['only unsupported languages', 'nl, sv;q=0.8', 'en'],
    ['a malformed header', ';;q=,,=', 'en'],
    ['a regional tag', 'pt-BR', 'pt'],
    ['a tag with a script and a region', 'zh-Hant-TW', 'zh'],
    ['an uppercase tag', 'DE-at', 'de'],
    ['a later tag of higher quality', 'fr;q=0.4, ja;q=0.9', 'ja'],
    ['tags of equal quality', 'uk, pl', 'uk'],
    ['an unsupported first choice', 'nl-NL, tr;q=0.5', 'tr'],
    ['a tag of quality 0', 'es;q=0', 'en'],
  ])('resolves %s (%s) to %s', (_condition, acceptLanguage, expectedCode) => {
    expect(chooseTranslation(undefined, acceptLanguage).code).toBe(expectedCode);
  });

  test('prefers the selected language to the header', () => {
    expect(chooseTranslation('ar', 'de').code).toBe('ar');
  });

  test('uses the header when the selected language is unsupported', () => {
    expect(chooseTranslation('constructor', 'de').code).toBe('de');
  });
});

describe('TRANSLATIONS', () => {
  test('holds the 13 supported languages', () => {
    const codes = TRANSLATIONS.map(({ code }) => code);

    expect(codes.join(' ')).toBe('en es fr de pt it pl tr uk ar hi zh ja');
  });
});
