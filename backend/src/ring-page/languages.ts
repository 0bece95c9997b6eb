import Negotiator from 'negotiator';

import { ar } from './translations/ar';
import { de } from './translations/de';
import { en, type Translation } from './translations/en';
import { es } from './translations/es';
import { fr } from './translations/fr';
import { hi } from './translations/hi';
import { it } from './translations/it';
import { ja } from './translations/ja';
import { pl } from './translations/pl';
import { pt } from './translations/pt';
import { tr } from './translations/tr';
import { uk } from './translations/uk';
import { zh } from './translations/zh';

/** In the order of the language menu. All but English are model-written. */
export const TRANSLATIONS = [en, es, fr, de, pt, it, pl, tr, uk, ar, hi, zh, ja];

function findTranslation(languageTag: string): Translation | undefined {
  const [primarySubtag] = languageTag.toLowerCase().split(/[-_]/);
  return TRANSLATIONS.find(({ code }) => code === primarySubtag);
}

/** Prefers `selectedTag`, then the tags of `acceptLanguage` by quality, then English. */
export function chooseTranslation(selectedTag = '', acceptLanguage = ''): Translation {
  const acceptedTags = new Negotiator({
    headers: { 'accept-language': acceptLanguage },
  }).languages();
  return [selectedTag, ...acceptedTags].map(findTranslation).find(Boolean) ?? en;
}
