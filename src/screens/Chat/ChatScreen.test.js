import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  QUESTION,
  renderAnsweredChat,
  renderStreamingChat,
  REPLY,
  REPLY_START,
  sendMessage,
} from '../../../dev/testing/chatScreen';
import { findButton } from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';
import * as followLatest from '../../components/chat/useFollowLatest';

const getComposer = () => screen.getByLabelText('Message Khayal');

/** MessageList calls this hook once on each render. */
const spyOnListRenders = () =>
  jest.spyOn(followLatest, 'useFollowLatest').mockClear();

describe('a new chat', () => {
  test('shows the reply and the lowered balance', async () => {
    const { user } = await renderScreen('Chat');

    await sendMessage(user, QUESTION);

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
    expect(await findButton('49 credits')).toBeOnTheScreen();
  });

  test('gets a title after the first reply', async () => {
    const { user } = await renderScreen('Chat');

    await sendMessage(user, QUESTION);

    expect(
      await screen.findByRole('heading', { name: 'Three days in Hunza' }),
    ).toBeOnTheScreen();
  });

  test('sends a suggestion with one press', async () => {
    const { user } = await renderScreen('Chat');

    await user.press(await findButton('Plan three days in Hunza'));

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });

  test('starts with the text of a prompt', async () => {
    await renderScreen('Chat', { params: { initialText: QUESTION } });

    expect(getComposer()).toHaveDisplayValue(QUESTION);
  });

  test('keeps edited prefilled text as its draft', async () => {
    const { user, navigate } = await renderScreen('Chat', {
      params: { initialText: QUESTION },
    });
    await user.paste(getComposer(), 'Plan five days in Swat');

    await navigate('Home');
    await navigate('Chat');

    expect(getComposer()).toHaveDisplayValue('Plan five days in Swat');
  });

  test('keeps both its draft and edited prefilled text', async () => {
    const { user, navigate } = await renderScreen('Chat');
    await user.paste(getComposer(), 'Swat');
    await navigate('Home');
    await navigate('Chat', { initialText: QUESTION });
    await user.paste(getComposer(), 'Hunza');

    await navigate('Home');
    await navigate('Chat');

    expect(getComposer()).toHaveDisplayValue(/Swat\s+Hunza/);
  });

  test('does not overwrite its draft with prefilled text', async () => {
    const { user, navigate } = await renderScreen('Chat');
    await user.paste(getComposer(), 'Plan five days in Swat');

    await navigate('Home');
    await navigate('Chat', { initialText: QUESTION });
    await navigate('Home');
    await navigate('Chat');

    expect(getComposer()).toHaveDisplayValue('Plan five days in Swat');
  });
});

describe('the composer', () => {
  test('does not send blank text', async () => {
    const { user } = await renderScreen('Chat');

    await user.paste(getComposer(), ' \n ');

    expect(await findButton('Send')).toBeDisabled();
  });

  test('counts code points against the length limit', async () => {
    const { user } = await renderScreen('Chat');

    await user.paste(getComposer(), '🌙'.repeat(16_002));

    expect(
      await screen.findByText('Shorten this message by 2 characters.'),
    ).toBeOnTheScreen();
    expect(await findButton('Send')).toBeDisabled();
  });

  test('keeps a draft across a restart', async () => {
    const { user, navigate, restartApp } = await renderScreen('Chat');
    await user.paste(getComposer(), 'نئی تصویر بنائیں');

    await restartApp();
    await navigate('Chat');

    expect(getComposer()).toHaveDisplayValue('نئی تصویر بنائیں');
  });

  test('does not render the message list while the user types', async () => {
    const { user } = await renderAnsweredChat();
    await findButton('Chat options');
    await findButton('Dictate');
    const renderList = spyOnListRenders();

    await user.type(getComposer(), 'Thanks');

    expect(getComposer()).toHaveDisplayValue('Thanks');
    expect(renderList).not.toHaveBeenCalled();
  });
});

test.each([
  ['en', 'کل WhatsApp پر رسید بھیج دینا۔', 'rtl'],
  ['ur', 'Is it ready?', 'ltr'],
])('under the %s UI, "%s" is %s', async (language, text, writingDirection) => {
  await renderScreen('Chat', {
    language,
    seed: ({ account }) => account.sendMessage(text),
    params: ({ conversationId }) => ({ conversationId }),
  });

  expect(await screen.findByText(text)).toHaveStyle({ writingDirection });
});

test.each([
  ['en', 'کل WhatsApp پر رسید بھیج دینا۔', 'right'],
  ['ur', 'Is it ready?', 'left'],
])(
  'under the %s UI, the composer aligns "%s" to the %s',
  async (language, initialText, textAlign) => {
    await renderScreen('Chat', { language, params: { initialText } });

    expect(screen.getByDisplayValue(initialText)).toHaveStyle({ textAlign });
  },
);

describe('a streaming reply', () => {
  test('does not render the message list on a delta', async () => {
    const { user, api } = await renderScreen('Chat');
    const streamText = jest
      .spyOn(api.providers, 'streamText')
      .mockReturnValue(new Promise(() => {}));
    await sendMessage(user, QUESTION);
    await findButton('Chat options');
    const [, , sendDelta] = streamText.mock.lastCall;
    const renderList = spyOnListRenders();

    for (let deltaCount = 1; deltaCount <= 20; deltaCount += 1) {
      sendDelta(`word${deltaCount} `);
      await screen.findByText(new RegExp(`word${deltaCount}$`));
    }

    // The refetches that follow the start of a reply may still render it.
    expect(renderList.mock.calls.length).toBeLessThan(10);
  });

  test('keeps its text when the user stops it', async () => {
    const { user } = await renderStreamingChat();

    await user.press(await findButton('Stop'));

    expect(await screen.findByText('You stopped this reply')).toBeOnTheScreen();
    expect(screen.getByText(REPLY_START)).toBeOnTheScreen();
  });

  test('is announced to screen readers when it finishes', async () => {
    const { api } = await renderStreamingChat();
    AccessibilityInfo.announceForAccessibility.mockClear();

    api.providers.setBehavior('chat', 'normal');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        REPLY,
      ),
    );
  });
});

describe('the chat menu', () => {
  test('renames the chat', async () => {
    const { user } = await renderAnsweredChat();
    await user.press(await findButton('Chat options'));
    await user.press(await screen.findByRole('menuitem', { name: 'Rename' }));

    await user.paste(await screen.findByLabelText('Chat name'), 'April trip');
    await user.press(await findButton('Save'));

    expect(
      await screen.findByRole('heading', { name: 'April trip' }),
    ).toBeOnTheScreen();
  });

  test('deletes the chat and leaves it', async () => {
    const { user, request, getCurrentRoute } = await renderAnsweredChat();
    await user.press(await findButton('Chat options'));
    await user.press(await screen.findByRole('menuitem', { name: 'Delete' }));

    await user.press(await findButton('Delete'));

    expect(getCurrentRoute().name).toBe('Home');
    await waitFor(async () =>
      expect((await request('GET', '/conversations')).items).toEqual([]),
    );
  });
});
