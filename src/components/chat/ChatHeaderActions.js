import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FEATURE_ICONS } from '../../constants/features';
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

  const openMenu = event => {
    const voiceItem = conversation.kind === 'voice' && {
      label: t('continueByVoice'),
      icon: FEATURE_ICONS.voice,
      onPress: () =>
        navigation.navigate('VoiceChat', { conversationId: conversation.id }),
    };
    const items = [voiceItem, ...listActions(conversation)].filter(Boolean);
    openContextMenu({ items, event });
  };

  return (
    <>
      <CreditPill />
      {conversation && (
        <IconButton
          icon={EllipsisVertical}
          label={t('menu')}
          onPress={openMenu}
          style={styles.menuButton}
        />
      )}
      <ConversationSheets {...sheets} onDelete={navigation.goBack} />
    </>
  );
};

// Mirrors the back button's distance from the screen edge.
const styles = StyleSheet.create({ menuButton: { marginEnd: -10 } });
