import { BottomSheet } from '../common/BottomSheet';
import { VoiceList } from './VoiceList';

/** Closes after `onSelect(voiceId)`. `selection` is the result of `useVoices`. */
export const VoicePickerSheet = ({
  selection,
  onSelect,
  onClose,
  ...sheetProps
}) => {
  const handleSelect = voiceId => {
    onSelect(voiceId);
    onClose();
  };

  return (
    <BottomSheet {...sheetProps} hasCloseButton onClose={onClose}>
      <VoiceList selection={selection} onSelect={handleSelect} />
    </BottomSheet>
  );
};
