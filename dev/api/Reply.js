const { EventEmitter } = require('node:events');

const { findConversation } = require('../providers/content/conversations');
const { buildReply, splitSentences } = require('../providers/content/replies');
const { chargeCredits, getBalance, refundCharge } = require('./credits');
const { findById } = require('./http');
const { addSpeechFile } = require('./media');
const { buildMessage, getMessageCost } = require('./messages');

function listPassages(user, { documentId }) {
  const pageTexts = documentId
    ? findById(user.documents, documentId).pageTexts
    : [];
  return pageTexts.map((text, pageIndex) => ({
    citationIndex: pageIndex + 1,
    pageNumber: pageIndex + 1,
    text,
  }));
}

/** A charged reply to `prompt` that continues when its subscribers disconnect. */
class Reply extends EventEmitter {
  #audioSegments = [];

  constructor({ user, prompt, isSpoken = false }) {
    super();
    const { conversationId, turnNumber, language, attachmentUrl } = prompt;
    const conversation = findById(user.conversations, conversationId);
    const kind = attachmentUrl ? 'photo' : conversation.kind;
    const message = buildMessage({
      conversationId,
      turnNumber,
      language,
      role: 'assistant',
      status: 'streaming',
      text: '',
      promptId: prompt.id,
    });
    chargeCredits(user, {
      reason: kind === 'document' ? 'doc' : 'chat',
      jobIds: [message.id],
      costPerJob: getMessageCost({ kind }),
    });

    Object.assign(this, { user, conversation, prompt, message, isSpoken });
    conversation.kind = isSpoken ? 'voice' : kind;
    conversation.title ||= prompt.text;
    conversation.updatedAt = message.createdAt;
    this.#replaceTurnMessages(({ text }) => !text);
    user.replies.set(message.id, this);
  }

  async generate(providers) {
    const { message } = this;
    const hasPhoto = this.conversation.kind === 'photo';
    const passages = listPassages(this.user, this.conversation);
    const { text: question, language } = this.prompt;
    const request = { question, language, hasPhoto, passages };

    const outcome = await providers.streamText(
      hasPhoto ? 'vision' : 'chat',
      buildReply(request),
      text => this.#appendText(text),
    );
    if (outcome === 'done' && message.status === 'streaming') {
      message.citations = passages.filter(({ citationIndex }) =>
        message.text.includes(`[${citationIndex}]`),
      );
      if (this.conversation.title === question) {
        this.conversation.title = findConversation(request).title;
      }
      if (this.isSpoken) {
        await this.#synthesizeSpeech(providers);
      }
    }
    this.finish(outcome);
  }

  finish(status) {
    const { message } = this;
    if (message.status !== 'streaming') {
      return;
    }
    message.status = status;
    if (status === 'failed' || status === 'blocked') {
      message.text = '';
      message.errorCode = status === 'failed' ? 'provider_failed' : null;
    }
    if (message.text) {
      this.#replaceTurnMessages(() => true);
    } else {
      refundCharge(this.user, message.id);
    }
    this.emit('end');
  }

  /** Sends the reply so far, and then its progress, as server-sent events. */
  streamTo(response) {
    const { message, prompt, user } = this;
    const writeEvent = (name, data) =>
      response.write(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
    const writeEnd = () => {
      const { creditBalance } = getBalance(user);
      writeEvent('end', { message, creditBalance });
      response.end();
    };

    response.type('text/event-stream');
    writeEvent('start', {
      userMessage: prompt,
      assistantMessage: { ...message, text: '', status: 'streaming' },
      creditBalance: getBalance(user).creditBalance,
    });
    if (message.text) {
      writeEvent('delta', { text: message.text });
    }
    this.#audioSegments.forEach(segment => writeEvent('audio', segment));
    if (message.status === 'streaming') {
      this.on('progress', writeEvent).once('end', writeEnd);
    } else {
      writeEnd();
    }
  }

  #appendText(text) {
    if (this.message.status === 'streaming') {
      this.message.text += text;
      this.emit('progress', 'delta', { text });
    }
  }

  async #synthesizeSpeech(providers) {
    const { message, user } = this;
    const outcome = await providers.runRequest('speech');
    if (message.status !== 'streaming') {
      return;
    }
    if (outcome !== 'done') {
      message.errorCode = 'speech_failed';
      return;
    }
    message.audioUrl = addSpeechFile(user, message.text);
    splitSentences(message.text).forEach((sentence, segmentIndex) => {
      const segment = { segmentIndex, url: addSpeechFile(user, sentence) };
      this.#audioSegments.push(segment);
      this.emit('progress', 'audio', segment);
    });
  }

  /** Lists this reply and its prompt in place of the turn's `isReplaced` messages. */
  #replaceTurnMessages(isReplaced) {
    const { message, prompt, user } = this;
    const isInTurn = ({ conversationId, turnNumber }) =>
      conversationId === prompt.conversationId &&
      turnNumber === prompt.turnNumber;
    const remainingMessages = user.messages.filter(
      other => other === prompt || !(isInTurn(other) && isReplaced(other)),
    );
    user.messages = remainingMessages.includes(prompt)
      ? [message, ...remainingMessages]
      : [message, prompt, ...remainingMessages];
  }
}

module.exports = { Reply };
