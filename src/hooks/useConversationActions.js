import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateConversationMutation } from '../api/conversationsApi';
import { useNotices } from '../context/NoticeContext';

/**
 * Returns `listActions(conversation)`, which gives its Pin, Rename and Delete
 * menu items, and `sheets`, the props of the ConversationSheets that they open.
 */
export const useConversationActions = () => {
  const { t } = useTranslation('chats');
  const { showErrorToast } = useNotices();
  const [updateConversation] = useUpdateConversationMutation();
  const [openSheet, setOpenSheet] = useState(null);

  const listActions = useCallback(
    conversation => {
      const { id, isPinned, isUnsent } = conversation;
      const pinAction = {
        name: 'pin',
        label: t(isPinned ? 'unpin' : 'pin'),
        icon: isPinned ? PinOff : Pin,
        onPress: () =>
          updateConversation({ id, isPinned: !isPinned })
            .unwrap()
            .catch(() => showErrorToast(t('updateFailed'))),
      };
      const renameAction = {
        name: 'rename',
        label: t('common:rename'),
        icon: Pencil,
        onPress: () => setOpenSheet({ sheetName: 'rename', conversation }),
      };
      const deleteAction = {
        name: 'delete',
        label: t('common:delete'),
        icon: Trash2,
        isDestructive: true,
        onPress: () => setOpenSheet({ sheetName: 'delete', conversation }),
      };
      return isUnsent
        ? [deleteAction]
        : [pinAction, renameAction, deleteAction];
    },
    [showErrorToast, t, updateConversation],
  );

  return {
    listActions,
    sheets: { ...openSheet, onClose: () => setOpenSheet(null) },
  };
};
