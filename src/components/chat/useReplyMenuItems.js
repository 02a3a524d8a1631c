import Flag from 'lucide-react-native/icons/flag';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { refreshConversation } from '../../api/conversationsApi';
import { removeCachedMessage } from '../../api/messagesApi';
import { useNotices } from '../../context/NoticeContext';
import { useReportSheet } from '../../context/ReportSheetContext';
import { useServices } from '../../context/ServicesContext';
import { convertToPlainText } from '../../utils/markdown/plainText';
import { useChatActions } from './ChatActionsContext';
import { useTextMenuItems } from './useTextMenuItems';

/** Returns the items of a reply's long-press menu and of its row of icon buttons. */
export const useReplyMenuItems = reply => {
  const { t } = useTranslation('chat');
  const dispatch = useDispatch();
  const { sharing } = useServices();
  const { showErrorToast } = useNotices();
  const openReportSheet = useReportSheet();
  const { isBusy, regenerateReply } = useChatActions();
  const getText = () => convertToPlainText(reply.text);
  const { copyItem, selectItem } = useTextMenuItems(getText);

  const hideReply = () => {
    dispatch(removeCachedMessage(reply));
    // The Chat list's preview may quote the reply.
    dispatch(refreshConversation(reply.conversationId));
  };

  const replyItems = [
    {
      label: t('common:share'),
      icon: Share2,
      onPress: () => sharing.shareText(getText()).catch(showErrorToast),
    },
    !isBusy && {
      label: t('reply.regenerate'),
      icon: RefreshCw,
      onPress: () => regenerateReply(reply),
    },
    {
      label: t('common:report'),
      icon: Flag,
      isDestructive: true,
      onPress: () =>
        openReportSheet({
          targetType: 'message',
          targetId: reply.id,
          onReported: hideReply,
        }),
    },
  ].filter(Boolean);

  return {
    menuItems: [copyItem, selectItem, ...replyItems],
    rowItems: [copyItem, ...replyItems],
  };
};
