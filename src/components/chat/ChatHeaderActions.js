import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { useContextMenu } from '../../context/ContextMenuContext';
import { useConversationActions } from '../../hooks/useConversationActions';
import { ConversationSheets } from '../chatList/ConversationSheets';
import { CreditPill } from '../common/CreditPill';
import { IconButton } from '../common/IconButton';

export const ChatHeaderActions = ({ conversation }) => {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const openContextMenu = useContextMenu();
  const { listActions, sheets } = useConversationActions();

  return (
    <>
      <CreditPill />
      {conversation && (
        <IconButton
          icon={EllipsisVertical}
          label={t('menu')}
          onPress={event =>
            openContextMenu({ items: listActions(conversation), event })
          }
        />
      )}
      <ConversationSheets {...sheets} onDelete={navigation.goBack} />
    </>
  );
};
