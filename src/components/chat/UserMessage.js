import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FEATURE_ICONS } from '../../constants/features';
import { useChatActions } from './ChatActionsContext';
import { MessageBubble } from './MessageBubble';
import { useTextMenuItems } from './useTextMenuItems';

export const UserMessage = memo(({ message }) => {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { isBusy, lastTurnNumber, startEditing } = useChatActions();
  const { copyItem, selectItem } = useTextMenuItems(() => message.text);
  const isEditable = !isBusy && message.turnNumber === lastTurnNumber;

  const editItem = isEditable && {
    label: t('common:edit'),
    icon: Pencil,
    onPress: () => startEditing(message),
  };
  const saveItem = {
    label: t('message.saveAsPrompt'),
    icon: FEATURE_ICONS.prompts,
    onPress: () => navigation.navigate('PromptEditor', { body: message.text }),
  };

  return (
    <MessageBubble
      text={message.text}
      attachmentUrl={message.attachmentUrl}
      menuItems={[copyItem, selectItem, editItem, saveItem].filter(Boolean)}
    />
  );
});
