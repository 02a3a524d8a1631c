import { screen } from '@testing-library/react-native';
import {
  chooseMenuItem,
  openChatRow,
  QUESTION,
  renderAnsweredChat,
  renderStreamingChat,
  REPLY,
  REPLY_START,
  sendMessage,
} from '../../../dev/testing/chatScreen';
import { findButton } from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';

const SEND_ROUTE = 'POST /conversations/:id/messages';

async function renderUnsentMessage() {
  const app = await renderScreen('Chat');
  await app.device.setOnline(false);
  await sendMessage(app.user, QUESTION);
  await screen.findByText('Not sent');
  return app;
}

async function disconnectDevice({ api, device }) {
  api.dropRequests('*');
  await device.setOnline(false);
}

describe('a failed reply', () => {
  test('is refunded and can be retried', async () => {
    const { user, api } = await renderScreen('Chat');
    api.providers.setBehavior('chat', 'failed', { count: 1 });
    await sendMessage(user, QUESTION);
    await screen.findByText("The reply couldn't be finished");
    expect(await findButton('50 credits')).toBeOnTheScreen();

    await user.press(await findButton('Retry'));

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
    expect(screen.queryByText("The reply couldn't be finished")).toBeNull();
  });

  test('is withdrawn when the safety filter blocks it', async () => {
    const { api } = await renderStreamingChat();

    api.providers.setBehavior('chat', 'blocked');

    expect(
      await screen.findByText("This request can't be created"),
    ).toBeOnTheScreen();
    expect(screen.queryByText(REPLY_START)).toBeNull();
  });
});

describe('an interrupted reply', () => {
  test('resumes after a dropped connection, for one charge', async () => {
    const { api } = await renderStreamingChat();

    api.dropConnections();
    api.providers.setBehavior('chat', 'normal');

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
    expect(await findButton('49 credits')).toBeOnTheScreen();
  });

  test('resumes after a restart', async () => {
    const { api, navigate, restartApp, getCurrentRoute } =
      await renderStreamingChat();
    const { params } = getCurrentRoute();

    await restartApp();
    await navigate('Chat', params);
    await findButton('Stop');
    api.providers.setBehavior('chat', 'normal');

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });
});

describe('an unsent message', () => {
  test('is sent by Retry once the device is online', async () => {
    const { user, device } = await renderUnsentMessage();
    await device.setOnline(true);

    await user.press(await findButton('Retry'));

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  test('keeps its idempotency key on Retry', async () => {
    const { user, api } = await renderScreen('Chat');
    api.dropRequests(SEND_ROUTE, { count: 1 });
    await sendMessage(user, QUESTION);

    await user.press(await findButton('Retry'));
    await screen.findByText(REPLY);

    const keys = api.requests
      .map(({ headers }) => headers['idempotency-key'])
      .filter(Boolean);
    expect(keys).toEqual([keys[0], keys[0]]);
  });

  test('can be reached from the Chat list after a restart', async () => {
    const { navigate, restartApp } = await renderUnsentMessage();

    await restartApp();
    await navigate('Chats');
    await openChatRow(QUESTION);

    expect(await findButton('Retry')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    const { user } = await renderUnsentMessage();

    await chooseMenuItem(user, QUESTION, 'Delete');

    expect(await screen.findByText('How can I help?')).toBeOnTheScreen();
  });

  test('says why the server refused it', async () => {
    const { user, api } = await renderScreen('Chat');
    api.failRequests(SEND_ROUTE, { status: 503, code: 'overloaded' });

    await sendMessage(user, QUESTION);

    expect(await screen.findByText(/busy/)).toBeOnTheScreen();
  });

  test('opens the upgrade sheet when the balance is too low', async () => {
    const { user, api, account } = await renderScreen('Chat');
    api.setCreditBalance(account.id, 0);

    await sendMessage(user, QUESTION);

    expect(
      await screen.findByRole('heading', { name: 'Not enough credits' }),
    ).toBeOnTheScreen();
  });
});

describe('a chat', () => {
  test('that fails to load offers Retry', async () => {
    const { user } = await renderScreen('Chat', {
      seed: ({ account, api }) => {
        api.dropRequests('GET /conversations/:id/messages', { count: 1 });
        return account.sendMessage(QUESTION);
      },
      params: ({ conversationId }) => ({ conversationId }),
    });

    await user.press(await findButton('Retry'));

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });

  test('stays readable offline after a restart and a return to the foreground', async () => {
    const app = await renderAnsweredChat();
    await disconnectDevice(app);

    await app.restartApp();
    await app.device.setAppState('active');
    await app.navigate('Chat', { conversationId: app.seeded.conversationId });

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });

  test('shows messages from another device on reconnect', async () => {
    const { account, device, seeded } = await renderAnsweredChat();
    await device.setOnline(false);
    await account.sendMessage('From my tablet', {
      conversationId: seeded.conversationId,
    });

    await device.setOnline(true);

    expect(await screen.findByText('From my tablet')).toBeOnTheScreen();
  });
});
