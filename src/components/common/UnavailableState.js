import { useTranslation } from 'react-i18next';

import { FEATURE_ICONS } from '../../constants/features';
import { EmptyState } from './EmptyState';

/** Replaces a feature whose provider the server has not configured. */
export const UnavailableState = ({ feature }) => {
  const { t } = useTranslation('common');

  return (
    <EmptyState
      icon={FEATURE_ICONS[feature]}
      tint={feature}
      title={t('unavailable.title')}
      description={t('unavailable.description')}
    />
  );
};
