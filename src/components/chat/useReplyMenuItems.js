import Flag from 'lucide-react-native/icons/flag';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useNotices } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useReportReply } from '../../hooks/useReportReply';
import { convertToPlainText } from '../../utils/markdown/plainText';
import { useChatActions } from './ChatActionsContext';
import { useTextMenuItems } from './useTextMenuItems';

/** Returns the items of a reply's long-press menu and of its row of icon buttons. */
export const useReplyMenuItems = reply => {
  const { t } = useTranslation('chat');
  const { sharing } = useServices();
  const { showErrorToast } = useNotices();
  const reportReply = useReportReply(reply);
  const { isBusy, regenerateReply } = useChatActions();
  const getText = () => convertToPlainText(reply.text);
  const { copyItem, selectItem } = useTextMenuItems(getText);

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
      onPress: reportReply,
    },
  ].filter(Boolean);

  return {
    menuItems: [copyItem, selectItem, ...replyItems],
    rowItems: [copyItem, ...replyItems],
  };
};
