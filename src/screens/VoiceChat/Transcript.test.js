import { act, screen, waitFor } from '@testing-library/react-native';

import { findButton } from '../../../dev/testing/queries';
import { renderVoiceChat, SPOKEN_TURN } from '../../../dev/testing/voiceChat';

async function renderFinishedTurn() {
  const app = await renderVoiceChat();
  await app.speakWhileHolding();
  await app.finishAllSegments();
  await app.user.press(await findButton('Transcript'));
  return app;
}

async function reportReply(user) {
  await user.press(await findButton('Report'));
  await user.press((await screen.findAllByRole('radio'))[0]);
  await user.press(await findButton('Send report'));
  await screen.findByText(/^Reported/);
}

test('shows the question and the reply', async () => {
  await renderFinishedTurn();

  expect(await screen.findByText(SPOKEN_TURN.question)).toBeOnTheScreen();
  expect(screen.getByText(SPOKEN_TURN.reply)).toBeOnTheScreen();
});

test("Replay plays the reply's stored audio", async () => {
  const { user, device, request } = await renderFinishedTurn();
  const [conversation] = (await request('GET', '/conversations')).items;
  const messagesPath = `/conversations/${conversation.id}/messages`;
  const [reply] = (await request('GET', messagesPath)).items;

  await user.press(await findButton('Replay'));

  expect(device.getPlayingUri()).toBe(`file://${reply.audioUrl}`);
});

test('a replay that finishes downloading during a recording stays silent', async () => {
  const { user, device, services, holdButton } = await renderFinishedTurn();
  let finishDownload;
  services.mediaCache.resolveUri.mockReturnValueOnce(
    new Promise(resolve => {
      finishDownload = resolve;
    }),
  );
  await user.press(await findButton('Replay'));
  await holdButton();

  await act(async () => finishDownload('file:///media/reply.m4a'));

  expect(device.getPlayingUri()).toBeNull();
});

test('a reported reply leaves the transcript', async () => {
  const { user } = await renderFinishedTurn();

  await reportReply(user);

  await screen.findByText(SPOKEN_TURN.question);
  await waitFor(() => expect(screen.queryByText(SPOKEN_TURN.reply)).toBeNull());
});

test('the conversation appears in the Chat list', async () => {
  const { navigate } = await renderFinishedTurn();

  await navigate('Chats');

  expect(await screen.findByText(SPOKEN_TURN.title)).toBeOnTheScreen();
});

test("a reported reply leaves the Chat list's preview", async () => {
  const { user, navigate, request } = await renderFinishedTurn();
  const [{ id, preview }] = (await request('GET', '/conversations')).items;
  await navigate('Chats');
  await screen.findByText(preview);
  await navigate('VoiceChat', { conversationId: id });
  await user.press(await findButton('Transcript'));

  await reportReply(user);

  await navigate('Chats');
  await screen.findByText(SPOKEN_TURN.title);
  await waitFor(() => expect(screen.queryByText(preview)).toBeNull());
});

test('a conversation from the Chat list can be continued by voice', async () => {
  const { user, navigate, getCurrentRoute } = await renderFinishedTurn();
  await navigate('Chats');
  await user.press(await screen.findByText(SPOKEN_TURN.title));
  const { conversationId } = getCurrentRoute().params;

  await user.press(await findButton('Chat options'));
  await user.press(
    await screen.findByRole('menuitem', { name: 'Continue by voice' }),
  );

  expect(getCurrentRoute()).toMatchObject({
    name: 'VoiceChat',
    params: { conversationId },
  });
});
