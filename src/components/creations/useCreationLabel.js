import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';

/** Returns the accessible name of a control that opens `creation`. */
export function useCreationLabel({ kind, prompt, status }) {
  const { t } = useTranslation('gallery');
  const { joinMetadata } = useFormatters();

  return joinMetadata([
    t(`kinds.${kind}`),
    status !== 'done' && t(`statuses.${status}`),
    prompt,
  ]);
}
