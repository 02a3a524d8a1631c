import { createContext } from 'react';
import { useRequiredContext } from '../../context/useRequiredContext';

/** What a message can ask of its Chat screen. The value does not change on a delta or a keystroke. */
export const ChatActionsContext = createContext(null);

export const useChatActions = () =>
  useRequiredContext(ChatActionsContext, 'ChatScreen');
