import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from '../i18n/createFormatters';

export function useFormatters() {
  const { t } = useTranslation('common');
  return useMemo(() => createFormatters(t), [t]);
}
