const { randomUUID } = require('node:crypto');
const { EventEmitter, once } = require('node:events');

const SIGN_IN_CODE_PATTERN = /(?<![\w-])\d{6}(?![\w@-])/;

/** Keeps received mail in memory, and emits `message` for each. */
class Mailbox extends EventEmitter {
  #messages = [];
  #consumedMessageIds = new Set();

  addMessage({ to, subject, text }) {
    const message = {
      id: randomUUID(),
      to,
      subject,
      text,
      code: text.match(SIGN_IN_CODE_PATTERN)?.[0] ?? null,
      receivedAt: new Date().toISOString(),
    };
    this.#messages.unshift(message);
    this.emit('message', message);
  }

  clearMessages() {
    this.#messages = [];
  }

  /** Returns the messages to `email`, or all messages, newest first. */
  listMessages(email) {
    return this.#messages.filter(({ to }) => !email || to === email);
  }

  /** Resolves with the newest code for `email`, unless it was returned before. */
  async waitForCode(email) {
    const message = this.listMessages(email).find(({ code }) => code);
    if (!message || this.#consumedMessageIds.has(message.id)) {
      await once(this, 'message');
      return this.waitForCode(email);
    }
    this.#consumedMessageIds.add(message.id);
    return message.code;
  }
}

module.exports = { Mailbox };
