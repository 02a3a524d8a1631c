import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { createConversation } from '../../api/conversationsApi';
import { useStopReplyMutation } from '../../api/messagesApi';
import { paths } from '../../api/paths';
import { useServices } from '../../context/ServicesContext';
import { useAuthorizedSource } from '../../hooks/useAuthorizedSource';
import { createSegmentQueue, playClip } from '../../services/voice/playback';
import { requestReply } from '../../store/replyThunks';
import { generateUuid } from '../../utils/uuid';

/** Continues conversation `existingId`, or creates a new one with the first turn. */
export function useVoiceConversation(existingId, voiceId) {
  const dispatch = useDispatch();
  const { audioPlayer, mediaCache } = useServices();
  const getSource = useAuthorizedSource();
  const [stopReply] = useStopReplyMutation();
  const [id] = useState(() => existingId ?? generateUuid());
  const [isCreated, setIsCreated] = useState(existingId !== undefined);

  const buildRequest = ({ file, failedReplyId, idempotencyKey }) =>
    failedReplyId
      ? { url: paths.regenerateReply(failedReplyId), idempotencyKey }
      : { url: paths.voiceTurns(id), form: { file, voiceId }, idempotencyKey };

  /** Resolves with the final reply. */
  const fetchReply = async (submission, signal, onAudio) => {
    const uploadController = new AbortController();
    let replyId = null;
    // Once the turn is charged, the stream must deliver its final state.
    const cancelTurn = () =>
      replyId ? stopReply(replyId) : uploadController.abort();

    signal.addEventListener('abort', cancelTurn);
    try {
      if (!isCreated) {
        await dispatch(createConversation({ id })).unwrap();
        setIsCreated(true);
      }
      const { message } = await dispatch(
        requestReply({
          request: buildRequest(submission),
          signal: uploadController.signal,
          onStart: ({ assistantMessage }) => {
            replyId = assistantMessage.id;
          },
          onAudio,
        }),
      );
      return message;
    } finally {
      signal.removeEventListener('abort', cancelTurn);
    }
  };

  /**
   * Sends `submission` and plays the reply's segments as they arrive. Resolves
   * with the reply after playback, or at once if the reply is not `done`.
   */
  const exchangeTurn = async (submission, { signal, onPlay }) => {
    const segmentQueue = createSegmentQueue({
      resolveUri: url => mediaCache.resolveUri(getSource(url)),
      playUri: uri => {
        onPlay();
        return playClip(audioPlayer, { uri }, signal);
      },
    });

    const reply = await fetchReply(submission, signal, ({ url }) =>
      segmentQueue.addSegment(url),
    );
    if (reply.status === 'done') {
      // A stream that is resumed after the reply has finished has no segments.
      if (segmentQueue.isEmpty() && reply.audioUrl) {
        segmentQueue.addSegment(reply.audioUrl);
      }
      await segmentQueue.waitUntilPlayed();
    }
    return reply;
  };

  return { conversationId: isCreated ? id : null, exchangeTurn };
}
