import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { SheetActions } from './SheetActions';
import { SheetMessage } from './SheetMessage';

/** Asks before an action. The owner closes it once `onConfirm` has taken effect. */
export const ConfirmationSheet = ({
  isVisible,
  onClose,
  icon,
  title,
  description,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = true,
  isLoading = false,
}) => {
  const { t } = useTranslation('common');
  const tint = isDestructive ? 'danger' : 'primary';

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} aria-label={title}>
      <SheetMessage
        icon={icon}
        tint={tint}
        title={title}
        description={description}
      />
      <SheetActions cancelLabel={cancelLabel ?? t('cancel')} onCancel={onClose}>
        <Button
          label={confirmLabel}
          variant={tint}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </SheetActions>
    </BottomSheet>
  );
};
