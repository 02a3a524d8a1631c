import { fireEvent, screen } from '@testing-library/react-native';
import { CONVERSATIONS } from '../providers/content/conversations';
import { findButton } from './queries';
import { renderScreen } from './renderApp';

export const QUESTION = CONVERSATIONS.hunza.en.question;
export const REPLY_START = /^Base yourself in Karimabad/;
export const REPLY = CONVERSATIONS.hunza.en.reply.replaceAll('**', '');

/** Opens a chat that already holds QUESTION and REPLY. */
export async function renderAnsweredChat() {
  const app = await renderScreen('Chat', {
    seed: ({ account }) => account.sendMessage(QUESTION),
    params: ({ conversationId }) => ({ conversationId }),
  });
  await screen.findByText(REPLY);
  return app;
}

/** Opens a new chat whose reply to QUESTION has paused partway. */
export async function renderStreamingChat() {
  const app = await renderScreen('Chat');
  app.api.providers.setBehavior('chat', 'paused');
  await sendMessage(app.user, QUESTION);
  await screen.findByText(REPLY_START);
  return app;
}

export async function sendMessage(user, text, inputLabel = 'Message Khayal') {
  await user.paste(await screen.findByLabelText(inputLabel), text);
  await user.press(await findButton('Send'));
}

/** `user.press` holds for a real 130 ms, which a busy event loop stretches into a long press. */
export async function openChatRow(text) {
  await fireEvent.press(await screen.findByText(text));
}

export async function chooseMenuItem(user, text, itemName) {
  await user.longPress(await screen.findByText(text));
  await user.press(await screen.findByRole('menuitem', { name: itemName }));
}
