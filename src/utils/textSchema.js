import * as v from 'valibot';

import { countCharacters } from './characters';

/** Text that is trimmed, not blank and at most `characterLimit` code points long. */
export function buildTextSchema(characterLimit) {
  return v.pipe(
    v.string(),
    v.check(text => countCharacters(text) <= characterLimit, 'tooLong'),
    v.trim(),
    v.nonEmpty('blank'),
  );
}
