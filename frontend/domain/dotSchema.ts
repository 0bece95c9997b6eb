import { MAX_LOCATION_LENGTH, MAX_NAME_LENGTH } from '@dingdot/contract/limits';
import { cleanText, countCharacters } from '@dingdot/contract/text';
import { object, string } from 'yup';

/** Counts the characters that are stored: surrounding spaces and control characters are not. */
export function countCleanCharacters(text = ''): number {
  return countCharacters(cleanText(text));
}

function createTextSchema(maxLength: number) {
  return string().test(
    'maxLength',
    `Use ${maxLength} characters or fewer.`,
    (text) => countCleanCharacters(text) <= maxLength,
  );
}

export const dotSchema = object({
  name: createTextSchema(MAX_NAME_LENGTH).test(
    'notBlank',
    'Give this door a name.',
    (name) => countCleanCharacters(name) > 0,
  ),
  locationLabel: createTextSchema(MAX_LOCATION_LENGTH),
});
