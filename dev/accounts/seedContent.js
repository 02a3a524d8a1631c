const { CONVERSATIONS } = require('../providers/content/conversations');

const CREATIONS_BY_CAPABILITY = [
  ['image', { kind: 'image', prompt: 'Morning chai in a blue pottery cup' }],
  ['video', { kind: 'video' }],
  [
    'image',
    {
      kind: 'image',
      prompt:
        'Old Lahore at dusk, domes and minarets against a huge setting sun',
    },
  ],
  ['image', { kind: 'image', prompt: 'ٹرک آرٹ کے انداز میں رنگ برنگے پھول' }],
  ['speech', { kind: 'audio' }],
  [
    'image',
    {
      kind: 'image',
      prompt: 'Spring kites above the rooftops',
      params: { aspectRatio: '3:4' },
    },
  ],
  ['image', { kind: 'image' }],
];

function pinConversation(user, { conversationId }) {
  const changes = { isPinned: true };
  return user.request('PATCH', `/conversations/${conversationId}`, changes);
}

async function seedConversations(user, isAvailable) {
  const { budget, freelancing, hunza, lahore, leave, photo } = CONVERSATIONS;
  await user.sendMessage(hunza.en.question);
  await user.sendMessage(lahore.en.question);
  if (isAvailable('vision')) {
    const attachment = await user.uploadPhoto();
    await user.sendMessage(photo.en.question, { attachmentId: attachment.id });
  }
  await user.sendMessage(leave.en.question);
  await user.sendMessage(freelancing.ur.question);

  const document = await user.uploadDocument();
  const documentReply = await user.sendMessage(
    'How much notice do I need to give if I want to move out early?',
    { documentId: document.id },
  );
  await pinConversation(user, documentReply);
  await pinConversation(user, await user.sendMessage(budget.en.question));
}

/**
 * Gives a user on a paid plan chats, a document, creations and a cloned voice.
 * Content is left out when `isAvailable(capability)` is false.
 */
async function seedContent(user, isAvailable = () => true) {
  if (isAvailable('chat')) {
    await seedConversations(user, isAvailable);
  }
  for (const [capability, creationRequest] of CREATIONS_BY_CAPABILITY) {
    if (isAvailable(capability)) {
      await user.createCreations(creationRequest);
    }
  }
  if (isAvailable('cloning')) {
    await user.cloneVoice('My voice');
  }
}

module.exports = { seedContent };
