import { buildUploadForm } from '../../support/buildUploadForm';

const CREDENTIAL = { id: 'credential-id' };
const PROMPT = {
  title: 'Weekly update',
  body: 'Summarize [notes]',
  target: 'chat',
  category: 'business',
  language: 'en',
};

async function createReply({ user }) {
  const document = await user.uploadDocument();
  return user.sendMessage('What is the rent?', { documentId: document.id });
}

async function createConversation(context) {
  return { id: (await createReply(context)).conversationId };
}

async function createUserMessage(context) {
  return { id: (await createReply(context)).promptId };
}

async function createCreations({ user }) {
  await user.createCreations({ kind: 'video' });
  await user.createCreations({ kind: 'audio' });
  const [image] = await user.createCreations({ kind: 'image' });
  return { id: image.id, fileName: image.fileUrl.split('/').at(-1) };
}

async function createPrompt({ user }) {
  const { id } = await user.request('POST', '/prompts', PROMPT);
  return { id };
}

function createVoice({ user }) {
  return user.cloneVoice('My voice');
}

async function createDocument({ user }) {
  return { ...(await user.uploadDocument()), pageNumber: 1 };
}

function createPasskey({ user }) {
  return user.request('POST', '/account/passkeys', { credential: CREDENTIAL });
}

function createInvite({ user }) {
  return user.request('POST', '/team/invites', { email: 'omar@example.com' });
}

async function receiveInvite({ api, user }) {
  const owner = await api.createUser({ plan: 'business' });
  return owner.request('POST', '/team/invites', { email: user.email });
}

async function createMember({ api, user }) {
  const member = await api.createUser();
  await user.addTeamMember(member);
  return { userId: member.id };
}

async function requestCode({ api, user }) {
  const { email } = user;
  await user.request('POST', '/auth/code', { email, language: 'en' });
  return { body: { email, code: api.getSignInCode(email) } };
}

function buyPlan({ api, user }) {
  return { body: api.issueReceipt({ userId: user.id, plan: 'allinone' }) };
}

async function selectReportTarget(context) {
  const { id: targetId } = await createCreations(context);
  return { body: { targetType: 'creation', targetId, reason: 'other' } };
}

/**
 * A successful request for each operation, sent by a Business owner. `prepare`
 * creates what the request needs, and resolves with its path parameters or body.
 */
export const SAMPLE_REQUESTS = {
  'GET /health': {},
  'GET /catalog': {},
  'POST /auth/code': { body: { email: 'sana@example.com', language: 'ur' } },
  'POST /auth/verify': { prepare: requestCode },
  'POST /auth/passkey/options': {},
  'POST /auth/passkey/verify': {
    prepare: createPasskey,
    body: { credential: CREDENTIAL },
  },
  'DELETE /auth/session': {},

  'GET /account': { prepare: receiveInvite },
  'PATCH /account': { body: { replyLanguage: 'ur-Latn' } },
  'DELETE /account': { body: { confirmation: 'DELETE' } },
  'PUT /account/entitlement': { prepare: buyPlan },
  'GET /account/ledger': { prepare: createReply },
  'GET /account/export': {},
  'GET /account/passkeys': { prepare: createPasskey },
  'POST /account/passkeys/options': {},
  'POST /account/passkeys': { body: { credential: CREDENTIAL } },
  'DELETE /account/passkeys/{id}': { prepare: createPasskey },

  'GET /team': { prepare: createInvite },
  'POST /team/invites': { body: { email: 'omar@example.com' } },
  'POST /team/invites/{id}/accept': { prepare: receiveInvite },
  'DELETE /team/invites/{id}': { prepare: createInvite },
  'DELETE /team/members/{userId}': { prepare: createMember },

  'GET /conversations': { prepare: createConversation },
  'POST /conversations': { body: {} },
  'GET /conversations/{id}': { prepare: createConversation },
  'PATCH /conversations/{id}': {
    prepare: createConversation,
    body: { isPinned: true },
  },
  'DELETE /conversations/{id}': { prepare: createConversation },
  'GET /conversations/{id}/messages': { prepare: createConversation },
  'POST /conversations/{id}/messages': {
    prepare: createConversation,
    body: { text: 'کرایہ کتنا ہے؟' },
  },
  'POST /conversations/{id}/voice-turns': {
    prepare: createConversation,
    body: buildUploadForm('content'),
  },
  'GET /messages/{id}/stream': { prepare: createReply },
  'POST /messages/{id}/stop': { prepare: createReply },
  'POST /messages/{id}/regenerate': { prepare: createReply },
  'POST /messages/{id}/edit': {
    prepare: createUserMessage,
    body: { text: 'Rent?' },
  },
  'POST /attachments': { body: buildUploadForm('content') },

  'GET /creations': { prepare: createCreations },
  'POST /creations': {
    body: { kind: 'audio', prompt: 'Welcome', params: { voiceId: 'mehr' } },
  },
  'GET /creations/{id}': { prepare: createCreations },
  'DELETE /creations/{id}': { prepare: createCreations },
  'GET /media/{fileName}': { prepare: createCreations },
  'POST /reports': { prepare: selectReportTarget },

  'GET /voices': { prepare: createVoice },
  'POST /voices': {
    body: buildUploadForm('content', { name: 'My voice', consent: 'true' }),
  },
  'PATCH /voices/{id}': { prepare: createVoice, body: { name: 'Story voice' } },
  'DELETE /voices/{id}': { prepare: createVoice },
  'GET /voice-previews/{fileName}': { fileName: 'mehr-en.wav' },
  'POST /transcriptions': { body: buildUploadForm('content') },

  'GET /prompts': { prepare: createPrompt },
  'POST /prompts': { body: PROMPT },
  'PATCH /prompts/{id}': { prepare: createPrompt, body: { title: 'Update' } },
  'DELETE /prompts/{id}': { prepare: createPrompt },

  'GET /documents': { prepare: createDocument },
  'POST /documents': {
    body: buildUploadForm('content', { fileName: 'سبق اول.txt' }),
  },
  'GET /documents/{id}': { prepare: createDocument },
  'DELETE /documents/{id}': { prepare: createDocument },
  'GET /documents/{id}/pages/{pageNumber}': { prepare: createDocument },
};
