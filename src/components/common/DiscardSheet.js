import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ConfirmationSheet';

/** Takes the props that `useDiscardGuard` returns. */
export const DiscardSheet = ({ isVisible, onClose, onDiscard }) => {
  const { t } = useTranslation('common');

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('discard.title')}
      description={t('discard.description')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
    />
  );
};
