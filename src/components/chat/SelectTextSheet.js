import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { BilingualTextInput } from '../common/BilingualTextInput';
import { BottomSheet } from '../common/BottomSheet';
import { Paragraph } from '../common/Paragraph';

/** In the list a long press opens the menu, so selecting part of a message happens here. */
export const SelectTextSheet = ({ text, onClose }) => {
  const { t } = useTranslation('chat');
  const title = t('message.selectText');

  // iOS selects a range only in a text input; Android disables a read-only one.
  const selectableText =
    Platform.OS === 'ios' ? (
      <BilingualTextInput
        multiline
        readOnly
        scrollEnabled={false}
        aria-label={title}
        value={text}
      />
    ) : (
      <Paragraph selectable>{text}</Paragraph>
    );

  return (
    <BottomSheet
      isVisible={text !== null}
      onClose={onClose}
      title={title}
      hasCloseButton
    >
      {selectableText}
    </BottomSheet>
  );
};
