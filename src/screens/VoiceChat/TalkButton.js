import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { CaptionedButton } from './CaptionedButton';

// Exceeds any screen, so a finger that drifts off the button keeps recording.
const PRESS_RETENTION_OFFSET = 2000;

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/** The main control of Voice Chat. `turn` is the result of `useVoiceTurn`. */
export const TalkButton = ({ turn, isHandsFree, canListen }) => {
  const { t } = useTranslation('voice');

  if (turn.isReplying) {
    return (
      <CaptionedButton
        isLarge
        variant="primary"
        icon={Square}
        iconSize={22}
        isFilled
        label={t('common:stop')}
        onPress={turn.interruptReply}
      />
    );
  }
  if (!isHandsFree) {
    return <HoldToTalkButton turn={turn} canListen={canListen} />;
  }
  if (turn.status === 'listening') {
    return (
      <CaptionedButton
        isLarge
        variant="muted"
        icon={MicOff}
        color="text"
        label={t('chat.mute')}
        onPress={turn.stopTurn}
      />
    );
  }
  return (
    <CaptionedButton
      isLarge
      variant="primary"
      icon={Mic}
      label={t('chat.tapToTalk')}
      isDisabled={!canListen}
      onPress={turn.startListening}
    />
  );
};

const HoldToTalkButton = ({ turn, canListen }) => {
  const { t } = useTranslation('voice');
  const { haptics } = useServices();
  const isListening = turn.status === 'listening';

  const handlePressIn = () => {
    haptics.trigger('impactMedium');
    turn.startListening();
  };

  const handlePressOut = () => {
    haptics.trigger('impactLight');
    turn.finishListening();
  };

  const toggleRecording = isListening ? handlePressOut : handlePressIn;

  return (
    <CaptionedButton
      isLarge
      variant="primary"
      icon={Mic}
      label={isListening ? t('chat.releaseToSend') : t('chat.holdToTalk')}
      isDisabled={!canListen && !isListening}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      // A screen reader cannot hold, so each activation toggles the recording.
      accessibilityHint={t('chat.holdToTalkHint')}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={toggleRecording}
      // VoiceOver's double tap does not send the 'activate' action.
      onAccessibilityTap={toggleRecording}
    />
  );
};
