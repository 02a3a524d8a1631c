/** @typedef {import('../api/schema').components['schemas']['Message']} Message */

/**
 * A usable reply has finished with text that can be copied, shared and reported.
 * @param {Message} reply
 */
export function isUsableReply({ status, text }) {
  return status === 'done' || (status === 'stopped' && text !== '');
}

/**
 * Leaves out the messages that a streaming regeneration or edit is about to
 * supersede. They stay cached, and return if the new reply fails.
 * @param {Message[]} messages
 */
export function hideSupersededMessages(messages) {
  const streamingReplies = messages.filter(
    ({ status }) => status === 'streaming',
  );
  return messages.filter(
    message =>
      message.status === 'streaming' ||
      !streamingReplies.some(reply => isEarlierAttempt(message, reply)),
  );
}

/** Whether `message` is in the turn of `reply` without being that reply or its prompt. */
export function isEarlierAttempt(message, reply) {
  return (
    message.turnNumber === reply.turnNumber &&
    message.id !== reply.id &&
    message.id !== reply.promptId
  );
}
