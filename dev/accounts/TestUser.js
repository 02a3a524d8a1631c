const { randomUUID } = require('node:crypto');

const { readSampleDocument } = require('../fixtures/sampleDocument');
const { renderImage } = require('../providers/content/images');
const { renderSpeech } = require('../providers/content/speech');
const { buildUploadForm } = require('../support/buildUploadForm');
const { parseEventStream } = require('../support/parseEventStream');
const { waitUntil } = require('../support/waitUntil');

const CLONE_SAMPLE_SECONDS = 45;
const DEFAULT_CREATIONS = {
  image: {
    prompt:
      'A turquoise lake in Hunza, snowy peaks, poplar trees and a small red boat',
    params: { aspectRatio: '1:1', imageCount: 1 },
  },
  video: {
    prompt:
      'A camel caravan crossing the dunes of Cholistan as the sun sets behind it',
    params: { aspectRatio: '16:9', durationSeconds: 5 },
  },
  audio: {
    prompt:
      'Welcome to our shop. Fresh chai is served from seven, and the first cup is on us.',
    params: { voiceId: 'mehr' },
  },
};

/** A signed-in account that creates content through the public API only. */
class TestUser {
  #client;

  constructor(client, { token, account }) {
    this.#client = client;
    this.token = token;
    this.id = account.id;
    this.email = account.email;
  }

  /** Resolves with the response body, and rejects unless the status is 2xx. */
  request(method, url, data) {
    const headers = {
      Authorization: `Bearer ${this.token}`,
      'Idempotency-Key': randomUUID(),
    };
    return this.#client.request({ method, url, data, headers });
  }

  uploadFile(url, content, fields) {
    return this.request('POST', url, buildUploadForm(content, fields));
  }

  getAccount() {
    return this.request('GET', '/account');
  }

  /** Resolves with the finished reply. Starts a conversation by default. */
  async sendMessage(text, options = {}) {
    const { conversationId = randomUUID(), documentId, attachmentId } = options;
    if (!options.conversationId) {
      const conversation = { id: conversationId, documentId };
      await this.request('POST', '/conversations', conversation);
    }
    const eventStream = await this.request(
      'POST',
      `/conversations/${conversationId}/messages`,
      { text, attachmentId },
    );
    return JSON.parse(parseEventStream(eventStream).at(-1).data).message;
  }

  /** Lowers the balance by `creditCount` and leaves no conversation behind. */
  async spendCredits(creditCount) {
    const { id } = await this.request('POST', '/conversations', {});
    for (let spentCount = 0; spentCount < creditCount; spentCount++) {
      await this.sendMessage('Hello', { conversationId: id });
    }
    await this.request('DELETE', `/conversations/${id}`);
  }

  /** Resolves with the queued creations. */
  async startCreations({ kind, prompt, params }) {
    const defaults = DEFAULT_CREATIONS[kind];
    const { items } = await this.request('POST', '/creations', {
      kind,
      prompt: prompt ?? defaults.prompt,
      params: { ...defaults.params, ...params },
    });
    return items;
  }

  /** Resolves with the creations once each has a terminal status. */
  async createCreations(creationRequest) {
    const creations = await this.startCreations(creationRequest);
    return Promise.all(
      creations.map(({ id }) => this.#waitForJob(`/creations/${id}`)),
    );
  }

  /** Resolves with the document once it is `ready` or `failed`. */
  async uploadDocument(overrides) {
    const { fileName, content } = { ...readSampleDocument(), ...overrides };
    const { id } = await this.uploadFile('/documents', content, { fileName });
    return this.#waitForJob(`/documents/${id}`);
  }

  /** Resolves with the attachment `{ id, url }`. */
  async uploadPhoto() {
    const photo = { sceneName: 'chai-cup', width: 768, height: 1024 };
    return this.uploadFile('/attachments', await renderImage(photo));
  }

  cloneVoice(name) {
    const sample = renderSpeech(CLONE_SAMPLE_SECONDS);
    return this.uploadFile('/voices', sample, { name, consent: 'true' });
  }

  async addTeamMember(member) {
    const { email } = member;
    const invite = await this.request('POST', '/team/invites', { email });
    await member.request('POST', `/team/invites/${invite.id}/accept`);
  }

  #waitForJob(url) {
    return waitUntil(`${url} has a terminal status`, async () => {
      const job = await this.request('GET', url);
      return !['queued', 'running', 'processing'].includes(job.status) && job;
    });
  }
}

module.exports = { TestUser };
