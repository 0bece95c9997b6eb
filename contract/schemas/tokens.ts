import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../limits';
import { cleanText, countCharacters } from '../text';

export interface Token {
  token: string;
  dotId: string;
  ownerRef: string;
  active: boolean;
  /** True while the dot is paused because Premium ended. An upgrade resumes such a dot. */
  pausedByDowngrade: boolean;
  photosAllowed: boolean;
  notesAllowed: boolean;
  label: string;
  version: number;
  ringUrl: string;
  createdAt: string;
  dotCreatedAt: string;
  revokedAt: string | null;
}

export interface TokenList {
  tokens: Token[];
}

/** A grapheme cluster can hold any number of combining marks, so the raw length has a limit too. */
const MAX_LABEL_CODE_UNITS = 1_000;

const labelSchema = z
  .string()
  .max(MAX_LABEL_CODE_UNITS)
  .transform(cleanText)
  .refine(
    (label) => label !== '' && countCharacters(label) <= MAX_NAME_LENGTH,
    `must have 1 to ${MAX_NAME_LENGTH} characters`,
  );

export const dotIdSchema = z.guid().toLowerCase();

export const createTokenSchema = z.object({
  dotId: dotIdSchema,
  label: labelSchema,
  notesAllowed: z.boolean(),
  photosAllowed: z.boolean(),
});
export type CreateTokenRequest = z.infer<typeof createTokenSchema>;

export const updateTokenSchema = z
  .object({
    active: z.boolean(),
    label: labelSchema,
    notesAllowed: z.boolean(),
    photosAllowed: z.boolean(),
  })
  .partial();
export type UpdateTokenRequest = z.infer<typeof updateTokenSchema>;
