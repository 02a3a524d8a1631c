import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { SwipeToDelete } from '../../components/common/SwipeToDelete';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { useContextMenu } from '../../context/ContextMenuContext';

/** A row with the main action of its status. Pressing it opens a menu of all its actions. */
export const DocumentListItem = memo(({ document, onDelete }) => {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const openContextMenu = useContextMenu();
  const isReady = document.status === 'ready';

  const openChat = () =>
    navigation.navigate('Chat', { documentId: document.id });
  const handleDelete = () => onDelete(document);

  const openMenu = event => {
    const askItem = { label: t('ask'), icon: MessageCircle, onPress: openChat };
    const deleteItem = {
      label: t('common:delete'),
      icon: Trash2,
      isDestructive: true,
      onPress: handleDelete,
    };
    openContextMenu({
      event,
      items: isReady ? [askItem, deleteItem] : [deleteItem],
    });
  };

  return (
    <SwipeToDelete key={document.id} onDelete={handleDelete}>
      {isSwiped => (
        <DocumentRow
          document={document}
          isPressDisabled={isSwiped}
          onPress={openMenu}
          onAsk={isReady ? openChat : undefined}
          onDelete={document.status === 'failed' ? handleDelete : undefined}
        />
      )}
    </SwipeToDelete>
  );
});
