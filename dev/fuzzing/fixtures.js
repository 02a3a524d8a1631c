// For each operation id, a function that creates the operation's resources in
// the new account `user`. It resolves with the request's `path` parameters,
// `body` fields and `file`, and with a `token` if another account must send it.

const { randomUUID } = require('node:crypto');
const { basename } = require('node:path');

const { readSampleDocument } = require('../fixtures/sampleDocument');
const { renderImage } = require('../providers/content/images');
const { renderSpeech } = require('../providers/content/speech');
const { PasskeyDevice } = require('../support/PasskeyDevice');

const RECORDING_SECONDS = 3;
const CLONE_SAMPLE_SECONDS = 30;
const STOCK_VOICE_ID = 'mehr';
const PHOTO = { sceneName: 'chai-cup', width: 96, height: 128 };
const SAVED_PROMPT = {
  category: 'writing',
  target: 'chat',
  language: 'en',
  title: 'Greeting',
  body: 'Write a greeting for [name].',
};

/** Returns a fixture whose `id` parameter is that of `createResource`'s result. */
function defineIdFixture(createResource) {
  return async (user, stack) => {
    const { id } = await createResource(user, stack);
    return { path: { id } };
  };
}

async function createImage(user) {
  const [image] = await user.createCreations({ kind: 'image' });
  return image;
}

async function createUserMessage(user) {
  const { conversationId } = await user.sendMessage('Hello');
  const url = `/conversations/${conversationId}/messages`;
  const { items } = await user.request('GET', url);
  return items.find(({ role }) => role === 'user');
}

async function prepareInvite(user, { createUser }) {
  const { email, token } = await createUser();
  const { id } = await user.request('POST', '/team/invites', { email });
  return { path: { id }, token };
}

const prepareConversation = defineIdFixture(async user => {
  const { conversationId } = await user.sendMessage('Hello');
  return { id: conversationId };
});
const prepareCreation = defineIdFixture(createImage);
const prepareDocument = defineIdFixture(user => user.uploadDocument());
const preparePrompt = defineIdFixture(user =>
  user.request('POST', '/prompts', SAVED_PROMPT),
);
const prepareReply = defineIdFixture(user => user.sendMessage('Hello'));
const prepareVoice = defineIdFixture(user => user.cloneVoice('Narrator'));
/** For an operation that would exhaust a limit or the session of a shared account. */
const prepareEmptyAccount = () => ({});

const FIXTURES = {
  delete_account: prepareEmptyAccount,
  delete_session: prepareEmptyAccount,
  update_preferences: () => ({ body: { defaultVoiceId: STOCK_VOICE_ID } }),
  submit_entitlement: (user, { receipts }) => ({
    body: receipts.issueReceipt({ userId: user.id, plan: 'allinone' }),
  }),
  verify_code: async (user, { mailbox }) => {
    const email = `${randomUUID()}@example.com`;
    await user.request('POST', '/auth/code', { email, language: 'en' });
    return { body: { email, code: await mailbox.waitForCode(email) } };
  },

  register_passkey: async (user, { previewUrl }) => ({
    body: await new PasskeyDevice(user, previewUrl).createRegistration(),
  }),
  verify_passkey: async (user, { previewUrl }) => {
    const device = new PasskeyDevice(user, previewUrl);
    await device.registerPasskey();
    return { body: await device.createAssertion() };
  },
  delete_passkey: defineIdFixture((user, { previewUrl }) =>
    new PasskeyDevice(user, previewUrl).registerPasskey(),
  ),

  create_conversation: async user => ({
    body: { id: randomUUID(), documentId: (await user.uploadDocument()).id },
  }),
  get_conversation: prepareConversation,
  update_conversation: prepareConversation,
  delete_conversation: prepareConversation,
  list_messages: prepareConversation,
  send_message: async user => ({
    ...(await prepareConversation(user)),
    body: { attachmentId: (await user.uploadPhoto()).id },
  }),
  send_voice_turn: async user => ({
    ...(await prepareConversation(user)),
    body: { voiceId: STOCK_VOICE_ID },
    file: renderSpeech(RECORDING_SECONDS),
  }),
  create_attachment: async () => ({ file: await renderImage(PHOTO) }),
  edit_message: defineIdFixture(createUserMessage),
  regenerate_reply: prepareReply,
  resume_reply: prepareReply,
  stop_reply: prepareReply,
  create_report: async user => {
    const { id } = await user.sendMessage('Hello');
    return { body: { targetType: 'message', targetId: id } };
  },

  create_creations: prepareEmptyAccount,
  get_creation: prepareCreation,
  delete_creation: prepareCreation,
  get_media_file: async user => {
    const { fileUrl } = await createImage(user);
    return { path: { fileName: basename(fileUrl) } };
  },

  upload_document: () => ({ file: readSampleDocument().content }),
  get_document: prepareDocument,
  delete_document: prepareDocument,
  get_document_page: async user => {
    const { id, pages: pageCount } = await user.uploadDocument();
    return { path: { id, pageNumber: pageCount } };
  },

  update_prompt: preparePrompt,
  delete_prompt: preparePrompt,

  create_invite: prepareEmptyAccount,
  accept_invite: prepareInvite,
  delete_invite: prepareInvite,
  remove_member: async (user, { createUser }) => {
    const member = await createUser();
    await user.addTeamMember(member);
    return { path: { userId: member.id } };
  },

  create_transcription: () => ({ file: renderSpeech(RECORDING_SECONDS) }),
  create_voice: () => ({
    body: { consent: 'true' },
    file: renderSpeech(CLONE_SAMPLE_SECONDS),
  }),
  rename_voice: prepareVoice,
  delete_voice: prepareVoice,
  get_voice_preview: async user => {
    const { items } = await user.request('GET', '/voices');
    return { path: { fileName: basename(items[0].previewUrl) } };
  },
};

module.exports = { FIXTURES };
