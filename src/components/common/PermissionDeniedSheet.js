import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { usePermissionExplanation } from '../../hooks/usePermissionExplanation';
import { ConfirmationSheet } from './ConfirmationSheet';

export const PermissionDeniedSheet = ({ permission, isVisible, onClose }) => {
  const { t } = useTranslation('common');
  const { permissions } = useServices();
  const { icon, title, description } = usePermissionExplanation(permission);

  const openSettings = () => {
    onClose();
    permissions.openSettings();
  };

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={onClose}
      icon={icon}
      title={title}
      description={description}
      confirmLabel={t('openSettings')}
      onConfirm={openSettings}
      isDestructive={false}
    />
  );
};
