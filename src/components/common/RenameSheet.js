import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { countCharacters } from '../../utils/characters';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { TextField } from './TextField';

/** Closes when the promise of `onSave(name)` resolves, and shows its rejection. */
export const RenameSheet = ({ isVisible, onClose, title, ...formProps }) => (
  <BottomSheet isVisible={isVisible} onClose={onClose} title={title}>
    <RenameForm {...formProps} onClose={onClose} />
  </BottomSheet>
);

const RenameForm = ({ label, initialValue, maxLength, onSave, onClose }) => {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useState(initialValue);

  const name = text.trim();
  const isValid = name !== '' && countCharacters(name) <= maxLength;

  const [saveName, { isRunning, error }] = useAsyncAction(async () => {
    await onSave(name);
    onClose();
  });

  return (
    <>
      <TextField
        autoFocus
        label={label}
        value={text}
        onChangeText={setText}
        characterLimit={maxLength}
        error={error && getErrorMessage(error)}
        enterKeyHint="done"
        onSubmitEditing={isValid ? saveName : undefined}
      />
      <ButtonRow>
        <Button label={t('cancel')} variant="secondary" onPress={onClose} />
        <Button
          label={t('save')}
          isDisabled={!isValid}
          isLoading={isRunning}
          onPress={saveName}
        />
      </ButtonRow>
    </>
  );
};
