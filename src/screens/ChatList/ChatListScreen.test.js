import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CONVERSATIONS } from '../../../dev/providers/content/conversations';
import {
  chooseMenuItem,
  openChatRow,
  sendMessage,
} from '../../../dev/testing/chatScreen';
import { findButton } from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';

const OLDER_CHAT = CONVERSATIONS.hunza.en;
const NEWER_CHAT = CONVERSATIONS.budget.en;
const ANY_TITLE = new RegExp(`^(${OLDER_CHAT.title}|${NEWER_CHAT.title})$`);

async function renderTwoChats() {
  const app = await renderScreen('Chats', {
    seed: async ({ account }) => {
      await account.sendMessage(OLDER_CHAT.question);
      await account.sendMessage(NEWER_CHAT.question);
    },
  });
  await screen.findByText(OLDER_CHAT.title);
  return app;
}

/** Recycled rows keep their position in the tree, so their order is that of their cells' `index`. */
function listTitles() {
  const getRowIndex = element =>
    element.props.index ?? getRowIndex(element.parent);
  return screen
    .queryAllByText(ANY_TITLE)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map(element => element.children.join(''));
}

const waitForTitles = expectedTitles =>
  waitFor(() => expect(listTitles()).toEqual(expectedTitles));

test('invites a new account to start a chat', async () => {
  const { user, getCurrentRoute } = await renderScreen('Chats');
  await screen.findByText('Start your first chat');

  await user.press(await findButton('New chat'));

  expect(getCurrentRoute().name).toBe('Chat');
});

test('lists the newest chat first, with a preview', async () => {
  await renderTwoChats();

  expect(listTitles()).toEqual([NEWER_CHAT.title, OLDER_CHAT.title]);
  expect(screen.getByText(/^Base yourself in Karimabad/)).toBeOnTheScreen();
});

test('moves a chat to the top after a new message', async () => {
  const { user } = await renderTwoChats();
  await openChatRow(OLDER_CHAT.title);

  await sendMessage(user, 'Thanks');
  await findButton('47 credits');
  await user.press(await findButton('Back'));

  await waitForTitles([OLDER_CHAT.title, NEWER_CHAT.title]);
});

test('offers Retry when the list fails to load', async () => {
  const { user } = await renderScreen('Chats', {
    seed: ({ api }) => api.dropRequests('GET /conversations', { count: 1 }),
  });
  await screen.findByText("Couldn't load chats");

  await user.press(await findButton('Retry'));

  expect(await screen.findByText('Start your first chat')).toBeOnTheScreen();
});

describe('search', () => {
  test('lists only the matching chats', async () => {
    const { user } = await renderTwoChats();

    await user.paste(screen.getByRole('searchbox'), 'Karimabad');

    await waitForTitles([OLDER_CHAT.title]);
  });

  test('sends special characters as ordinary text', async () => {
    const { user, api } = await renderTwoChats();
    const query = `50%_"'\\ &a=#`;

    await user.paste(screen.getByRole('searchbox'), query);

    expect(await screen.findByText(/^No matches for/)).toBeOnTheScreen();
    expect(api.requests.at(-1).query).toEqual({ query });
  });
});

describe('pinning', () => {
  test('moves the chat before the server answers', async () => {
    const { user, api } = await renderTwoChats();
    api.pauseRequests('PATCH /conversations/:id');

    await chooseMenuItem(user, OLDER_CHAT.title, 'Pin');

    expect(await screen.findByText('Pinned')).toBeOnTheScreen();
    expect(listTitles()).toEqual([OLDER_CHAT.title, NEWER_CHAT.title]);
  });

  test('rolls back with a notice when it fails', async () => {
    const { user, api } = await renderTwoChats();
    api.dropRequests('PATCH /conversations/:id');

    await chooseMenuItem(user, OLDER_CHAT.title, 'Pin');

    expect(
      await screen.findByText(/^Couldn't save that change/),
    ).toBeOnTheScreen();
    await waitForTitles([NEWER_CHAT.title, OLDER_CHAT.title]);
  });
});

describe('deleting', () => {
  test('is available to screen readers without a swipe', async () => {
    const { user } = await renderTwoChats();

    await fireEvent(screen.getByText(OLDER_CHAT.title), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await user.press(await findButton('Delete'));

    await waitForTitles([NEWER_CHAT.title]);
  });

  test('rolls back with a notice when it fails', async () => {
    const { user, api } = await renderTwoChats();
    api.dropRequests('DELETE /conversations/:id');

    await chooseMenuItem(user, OLDER_CHAT.title, 'Delete');
    await user.press(await findButton('Delete'));

    expect(
      await screen.findByText(/^Couldn't delete the chat/),
    ).toBeOnTheScreen();
    await waitForTitles([NEWER_CHAT.title, OLDER_CHAT.title]);
  });
});
