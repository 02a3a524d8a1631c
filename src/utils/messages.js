/** @typedef {import('../api/schema').components['schemas']['Message']} Message */

/**
 * A usable reply has finished with text that can be copied, shared and reported.
 * @param {Message} reply
 */
export function isUsableReply({ status, text }) {
  return status === 'done' || (status === 'stopped' && text !== '');
}
