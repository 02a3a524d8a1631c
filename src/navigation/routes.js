import CameraScreen from '../screens/Camera/CameraScreen';
import ChatScreen from '../screens/Chat/ChatScreen';
import ChatListScreen from '../screens/ChatList/ChatListScreen';
import CloneVoiceScreen from '../screens/CloneVoice/CloneVoiceScreen';
import CreditHistoryScreen from '../screens/CreditHistory/CreditHistoryScreen';
import DocumentsScreen from '../screens/Documents/DocumentsScreen';
import CreationDetailScreen from '../screens/Gallery/CreationDetailScreen';
import GalleryScreen from '../screens/Gallery/GalleryScreen';
import HomeScreen from '../screens/Home/HomeScreen';
import ImageStudioScreen from '../screens/ImageStudio/ImageStudioScreen';
import PlansScreen from '../screens/Plans/PlansScreen';
import PromptEditorScreen from '../screens/Prompts/PromptEditorScreen';
import PromptsScreen from '../screens/Prompts/PromptsScreen';
import CustomInstructionsScreen from '../screens/Settings/CustomInstructionsScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import TeamScreen from '../screens/Team/TeamScreen';
import VideoStudioScreen from '../screens/VideoStudio/VideoStudioScreen';
import VoiceChatScreen from '../screens/VoiceChat/VoiceChatScreen';
import VoiceStudioScreen from '../screens/VoiceStudio/VoiceStudioScreen';

/** Screen components of the tabs, by route name. */
export const TAB_SCREENS = {
  Chats: ChatListScreen,
  Gallery: GalleryScreen,
  Home: HomeScreen,
  Prompts: PromptsScreen,
  Settings: SettingsScreen,
};

/** Screen components that are pushed over the tabs, by route name. */
export const STACK_SCREENS = {
  Camera: CameraScreen,
  Chat: ChatScreen,
  CloneVoice: CloneVoiceScreen,
  CreationDetail: CreationDetailScreen,
  CreditHistory: CreditHistoryScreen,
  CustomInstructions: CustomInstructionsScreen,
  Documents: DocumentsScreen,
  ImageStudio: ImageStudioScreen,
  Plans: PlansScreen,
  PromptEditor: PromptEditorScreen,
  Team: TeamScreen,
  VideoStudio: VideoStudioScreen,
  VoiceChat: VoiceChatScreen,
  VoiceStudio: VoiceStudioScreen,
};
