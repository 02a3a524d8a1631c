import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  useDeleteConversationMutation,
  useUpdateConversationMutation,
} from '../../api/conversationsApi';
import { useNotices } from '../../context/NoticeContext';
import { setDraft } from '../../store/draftsSlice';
import { clearConversationOutbox } from '../../store/outboxSlice';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { RenameSheet } from '../common/RenameSheet';

const MAX_TITLE_CHARACTERS = 100;

/** The sheets that `useConversationActions` opens. `onDelete` runs as soon as the user confirms. */
export const ConversationSheets = ({
  sheetName,
  conversation,
  onClose,
  onDelete,
}) => {
  const { t } = useTranslation('chats');
  const dispatch = useDispatch();
  const { showErrorToast } = useNotices();
  const [updateConversation] = useUpdateConversationMutation();
  const [deleteConversation] = useDeleteConversationMutation();

  const handleRename = title =>
    updateConversation({ id: conversation.id, title }).unwrap();

  const handleDelete = async () => {
    onClose();
    onDelete?.();
    try {
      if (!conversation.isUnsent) {
        await deleteConversation(conversation.id).unwrap();
      }
      dispatch(clearConversationOutbox(conversation.id));
      dispatch(setDraft({ key: conversation.id, text: '' }));
    } catch {
      showErrorToast(t('delete.failed'));
    }
  };

  return (
    <>
      <RenameSheet
        isVisible={sheetName === 'rename'}
        onClose={onClose}
        title={t('rename.title')}
        label={t('rename.label')}
        initialValue={conversation?.title}
        maxLength={MAX_TITLE_CHARACTERS}
        onSave={handleRename}
      />
      <ConfirmationSheet
        isVisible={sheetName === 'delete'}
        onClose={onClose}
        icon={Trash2}
        title={t('delete.title')}
        description={t('delete.description')}
        confirmLabel={t('common:delete')}
        onConfirm={handleDelete}
      />
    </>
  );
};
