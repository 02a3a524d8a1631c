import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { paths } from '../../api/paths';
import { useNotices } from '../../context/NoticeContext';
import { requestReply } from '../../store/replyThunks';

/** Requests another reply in an existing turn. `isRequesting` is true until the reply starts. */
export const useReplyRequests = () => {
  const dispatch = useDispatch();
  const { showErrorToast } = useNotices();
  const [isRequesting, setIsRequesting] = useState(false);
  // A request whose response was lost keeps its key, so repeating it is not charged twice.
  const [unconfirmedKeys] = useState(() => new Map());

  const submitRequest = useCallback(
    async (request, onStart) => {
      const requestId = JSON.stringify(request);
      const idempotencyKey = unconfirmedKeys.get(requestId) ?? nanoid();
      unconfirmedKeys.set(requestId, idempotencyKey);

      const handleStart = () => {
        unconfirmedKeys.delete(requestId);
        setIsRequesting(false);
        onStart?.();
      };

      setIsRequesting(true);
      try {
        await dispatch(
          requestReply({
            request: { ...request, idempotencyKey },
            onStart: handleStart,
          }),
        );
      } catch (error) {
        // A reply that has started is resumed instead.
        if (unconfirmedKeys.has(requestId)) {
          setIsRequesting(false);
          showErrorToast(error);
        }
      }
    },
    [dispatch, showErrorToast, unconfirmedKeys],
  );

  const regenerateReply = useCallback(
    reply => submitRequest({ url: paths.regenerateReply(reply.id) }),
    [submitRequest],
  );

  const editMessage = ({ id, text }, onStart) =>
    submitRequest({ url: paths.editMessage(id), body: { text } }, onStart);

  return { isRequesting, regenerateReply, editMessage };
};
