import { MAX_NOTE_LENGTH } from '@dingdot/contract/limits';
import type { Doorbell } from '@dingdot/contract/schemas/rings';
import { countCharacters } from '@dingdot/contract/text';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { chooseTranslation, TRANSLATIONS } from './languages';
import { en } from './translations/en';

/** A longer label is set in smaller type, so that Ring stays visible on a small phone. */
const MAX_SHORT_LABEL_LENGTH = 16;

/** Apps append their own parameters to shared links, so an unknown or invalid one is ignored. */
export const pageQuerySchema = z.object({
  lang: z.string().optional().catch(undefined),
  result: z.enum(['sent', 'wait']).optional().catch(undefined),
  omitted: z.literal('note').optional().catch(undefined),
});

export type VisitorPageState =
  | { view: 'inactive' }
  | { view: 'unavailable' }
  | { view: 'sent'; doorbell: Doorbell; isNoteOmitted: boolean }
  | {
      view: 'form';
      /** Null if the lookup failed; the form then serves only to retry. */
      doorbell: Doorbell | null;
      notice?: 'wait' | 'failed';
      note?: string;
    };

/** Returns the data of the `visitor` template, in the language that `request` asks for. */
export function createVisitorPageData(request: FastifyRequest, state: VisitorPageState): object {
  const { lang } = pageQuerySchema.parse(request.query);
  const translation = chooseTranslation(lang, request.headers['accept-language']);
  const label = 'doorbell' in state ? state.doorbell?.label : undefined;
  return {
    ...state,
    label,
    isLabelLong: countCharacters(label ?? '') > MAX_SHORT_LABEL_LENGTH,
    translation,
    messages: translation.messages,
    ownerMessages: en.messages,
    languages: TRANSLATIONS,
    maxNoteLength: MAX_NOTE_LENGTH,
  };
}
