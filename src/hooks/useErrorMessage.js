import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../api/errors';
import { BYTES_PER_MEGABYTE } from '../utils/fileSize';

/**
 * Returns a function that translates an error's `code`. An error with a `limit`
 * uses the `<code>_limit` key where one exists.
 */
export function useErrorMessage() {
  const { t } = useTranslation('errors');

  return useCallback(
    error => {
      const limit = error?.limit;
      const limitOptions = limit && {
        context: 'limit',
        limit,
        megabytes: Math.round(limit / BYTES_PER_MEGABYTE),
      };
      return t([getErrorCode(error), 'unknown_error'], { ...limitOptions });
    },
    [t],
  );
}
