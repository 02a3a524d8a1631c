import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useStopReplyMutation } from '../../api/messagesApi';
import { AttachedDocument } from '../../components/chat/AttachedDocument';
import { AttachedPhoto } from '../../components/chat/AttachedPhoto';
import { AttachmentSheet } from '../../components/chat/AttachmentSheet';
import { Composer } from '../../components/chat/Composer';
import { useNotices } from '../../context/NoticeContext';
import { useDraft } from '../../hooks/useDraft';
import { mergeEditedDraft } from '../../store/draftsSlice';
import { useDocumentAttachment } from './useDocumentAttachment';

/**
 * The composer of a chat, with its draft and attachments. The attached photo is
 * a route parameter, which the Camera screen also sets.
 */
export const MessageComposer = ({
  costHint,
  hasDocument,
  streamingReply,
  isBusy,
  onSend,
}) => {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const { conversationId, initialText, photo, sendImmediately } = params;
  const { showErrorToast } = useNotices();
  const [stopReply] = useStopReplyMutation();
  const [text, setText] = useChatDraft(params);
  const [isAttaching, setIsAttaching] = useState(false);

  // A conversation is bound to its document at creation, so a document starts a new one.
  const documentAttachment = useDocumentAttachment(documentId => {
    const openChat = conversationId ? navigation.push : navigation.replace;
    openChat('Chat', { documentId, initialText: text });
    setText('');
  });

  const applyInitialText = useEffectEvent(() =>
    sendImmediately
      ? onSend({ text: initialText, photo })
      : setText(initialText),
  );

  useEffect(() => {
    if (initialText) {
      applyInitialText();
    }
  }, [initialText]);

  const handleSend = () => {
    onSend({ text: text.trim(), photo });
    setText('');
  };
  const handleStop = () =>
    stopReply(streamingReply.id).unwrap().catch(showErrorToast);
  const setPhoto = newPhoto => navigation.setParams({ photo: newPhoto });

  return (
    <>
      <AttachedDocument {...documentAttachment} />
      <Composer
        value={text}
        placeholder={t(
          `composer.placeholders.${getSubject(photo, hasDocument)}`,
        )}
        hint={costHint}
        isSendDisabled={isBusy || documentAttachment.isPending}
        onChangeText={setText}
        onSend={handleSend}
        onStop={streamingReply && handleStop}
        onAttach={() => setIsAttaching(true)}
      >
        {photo && (
          <AttachedPhoto photo={photo} onRemove={() => setPhoto(undefined)} />
        )}
      </Composer>
      <AttachmentSheet
        isVisible={isAttaching}
        onClose={() => setIsAttaching(false)}
        onOpenCamera={() =>
          navigation.navigate('Camera', { returnsToChat: true })
        }
        onPhotoPicked={setPhoto}
        onPickDocument={documentAttachment.pickDocument}
      />
    </>
  );
};

/**
 * Prefilled text becomes the draft of a new chat. If it would overwrite one, it
 * is kept apart, and joins that draft only when the user edits it and leaves.
 */
function useChatDraft({ conversationId, documentId, initialText }) {
  const dispatch = useDispatch();
  const [newChatText] = useDraft('new');
  const [hadNewChatText] = useState(newChatText !== '');
  const newChatKey = initialText && hadNewChatText ? 'prefilled' : 'new';

  useEffect(() => {
    if (newChatKey === 'new') {
      return undefined;
    }
    return () =>
      dispatch(
        mergeEditedDraft({
          sourceKey: newChatKey,
          targetKey: 'new',
          originalText: initialText,
        }),
      );
  }, [dispatch, newChatKey, initialText]);

  return useDraft(conversationId ?? documentId ?? newChatKey);
}

function getSubject(photo, hasDocument) {
  if (photo) {
    return 'photo';
  }
  return hasDocument ? 'document' : 'message';
}
