import ChatScreen from '../../screens/Chat/ChatScreen';
import ChatListScreen from '../../screens/ChatList/ChatListScreen';

export const chatRoutes = {
  tabs: { Chats: ChatListScreen },
  screens: { Chat: ChatScreen },
};
