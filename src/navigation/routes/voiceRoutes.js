import CloneVoiceScreen from '../../screens/CloneVoice/CloneVoiceScreen';
import VoiceChatScreen from '../../screens/VoiceChat/VoiceChatScreen';
import VoiceStudioScreen from '../../screens/VoiceStudio/VoiceStudioScreen';

export const voiceRoutes = {
  tabs: {},
  screens: {
    CloneVoice: CloneVoiceScreen,
    VoiceChat: VoiceChatScreen,
    VoiceStudio: VoiceStudioScreen,
  },
};
