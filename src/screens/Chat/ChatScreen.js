import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useGetConversationQuery } from '../../api/conversationsApi';
import { ChatActionsContext } from '../../components/chat/ChatActionsContext';
import { ChatHeaderActions } from '../../components/chat/ChatHeaderActions';
import { CitationSheet } from '../../components/chat/CitationSheet';
import { SelectTextSheet } from '../../components/chat/SelectTextSheet';
import { Screen } from '../../components/common/Screen';
import { useDocument } from '../../hooks/useDocument';
import { removeUnsentMessage } from '../../store/outboxSlice';
import { sendMessage } from '../../store/outboxThunks';
import { generateUuid } from '../../utils/uuid';
import { ChatBody } from './ChatBody';
import { EditComposer } from './EditComposer';
import { MessageComposer } from './MessageComposer';
import { useChatMessages } from './useChatMessages';
import { useCostHint } from './useCostHint';
import { useReplyAnnouncement } from './useReplyAnnouncement';
import { useReplyRequests } from './useReplyRequests';

const ChatScreen = ({ navigation, route }) => {
  const { conversationId, documentId: newChatDocumentId } = route.params ?? {};
  const { t } = useTranslation('chat');
  const dispatch = useDispatch();
  const chat = useChatMessages(conversationId);
  const { messages, unsentMessages, streamingReply, isNewConversation } = chat;
  const { currentData: conversation } = useGetConversationQuery(
    isNewConversation ? skipToken : conversationId,
  );
  const documentId = conversation ? conversation.documentId : newChatDocumentId;
  const document = useDocument(documentId ?? undefined);
  const { isRequesting, regenerateReply, editMessage } = useReplyRequests();
  const [editedMessage, setEditedMessage] = useState(null);
  const [citation, setCitation] = useState(null);
  const [selectableText, setSelectableText] = useState(null);
  const costHint = useCostHint({
    conversation,
    hasAttachment: Boolean(documentId || route.params?.photo),
  });
  useReplyAnnouncement(chat);

  const isBusy =
    isRequesting ||
    Boolean(streamingReply) ||
    unsentMessages.some(({ status }) => status === 'sending');
  const lastTurnNumber = messages.at(-1)?.turnNumber;
  const hasOnlyOneUnsentMessage =
    isNewConversation && unsentMessages.length === 1;

  const chatActions = useMemo(
    () => ({
      isBusy,
      lastTurnNumber,
      hasDocument: Boolean(documentId),
      regenerateReply,
      openCitation: setCitation,
      selectText: setSelectableText,
      startEditing: setEditedMessage,
      discardUnsentMessage: ({ id }) => {
        if (hasOnlyOneUnsentMessage) {
          navigation.setParams({ conversationId: undefined });
        }
        dispatch(removeUnsentMessage(id));
      },
    }),
    [
      dispatch,
      documentId,
      hasOnlyOneUnsentMessage,
      isBusy,
      lastTurnNumber,
      navigation,
      regenerateReply,
    ],
  );

  const handleSend = ({ text, photo }) => {
    const id = conversationId ?? generateUuid();
    dispatch(
      sendMessage({
        conversationId: id,
        isNewConversation,
        documentId,
        text,
        photo,
      }),
    );
    navigation.replaceParams({ conversationId: id, documentId });
  };

  const composer = editedMessage ? (
    <EditComposer
      key={editedMessage.id}
      message={editedMessage}
      costHint={costHint}
      isBusy={isBusy}
      onSubmit={editMessage}
      onClose={() => setEditedMessage(null)}
    />
  ) : (
    <MessageComposer
      costHint={costHint}
      hasDocument={Boolean(documentId)}
      streamingReply={streamingReply}
      isBusy={isBusy}
      onSend={handleSend}
    />
  );

  return (
    <Screen
      title={conversation?.title || t(isNewConversation ? 'newChat' : 'title')}
      hasHeaderBorder={Boolean(conversationId)}
      headerActions={<ChatHeaderActions conversation={conversation} />}
      isScrollable={false}
      footer={composer}
    >
      <ChatActionsContext value={chatActions}>
        <ChatBody chat={chat} document={document} onSend={handleSend} />
      </ChatActionsContext>
      <CitationSheet
        citation={citation}
        document={document}
        onClose={() => setCitation(null)}
      />
      <SelectTextSheet
        text={selectableText}
        onClose={() => setSelectableText(null)}
      />
    </Screen>
  );
};

export default ChatScreen;
