import { act, screen, waitFor } from '@testing-library/react-native';
import { CONVERSATIONS } from '../../../dev/providers/content/conversations';
import {
  chooseMenuItem,
  QUESTION,
  renderAnsweredChat,
  REPLY,
  sendMessage,
} from '../../../dev/testing/chatScreen';
import { findButton } from '../../../dev/testing/queries';

const NEW_QUESTION = CONVERSATIONS.budget.en.question;
const NEW_REPLY_END = /what is left at the end of the month/;

describe('a reply', () => {
  test('is copied without Markdown syntax', async () => {
    const { user, services } = await renderAnsweredChat();

    await chooseMenuItem(user, REPLY, 'Copy');

    expect(services.clipboard.copyText).toHaveBeenCalledWith(REPLY);
  });

  test('is shared from its action row', async () => {
    const { user, services } = await renderAnsweredChat();

    await user.press(await findButton('Share'));

    expect(services.sharing.shareText).toHaveBeenCalledWith(REPLY);
  });

  test('opens in a sheet where its text is selectable', async () => {
    const { user } = await renderAnsweredChat();

    await chooseMenuItem(user, REPLY, 'Select text');

    await screen.findByRole('heading', { name: 'Select text' });
    expect(screen.getByDisplayValue(REPLY)).toHaveProp('readOnly', true);
  });

  test('offers its menu to screen readers without a gesture', async () => {
    await renderAnsweredChat();
    const button = await findButton("Options for Khayal's reply");

    await act(button.props.onAccessibilityTap);

    expect(
      await screen.findByRole('menuitem', { name: 'Regenerate' }),
    ).toBeOnTheScreen();
  });

  test('is replaced by Regenerate, for one more credit', async () => {
    const { user } = await renderAnsweredChat();

    await chooseMenuItem(user, REPLY, 'Regenerate');

    expect(await findButton('48 credits')).toBeOnTheScreen();
    await findButton('Regenerate');
    expect(screen.getAllByText(REPLY)).toHaveLength(1);
  });

  test('remains when its regeneration fails', async () => {
    const { user, api } = await renderAnsweredChat();
    api.providers.setBehavior('chat', 'failed');

    await chooseMenuItem(user, REPLY, 'Regenerate');

    await screen.findByText("The reply couldn't be finished");
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  test('is hidden once it is reported', async () => {
    const { user } = await renderAnsweredChat();
    await chooseMenuItem(user, REPLY, 'Report');

    await user.press(
      await screen.findByRole('radio', { name: 'Wrong or misleading' }),
    );
    await user.press(await findButton('Send report'));

    await screen.findByText(QUESTION);
    await waitFor(() => expect(screen.queryByText(REPLY)).toBeNull());
  });
});

test('a sent message opens in the prompt editor', async () => {
  const { user } = await renderAnsweredChat();

  await chooseMenuItem(user, QUESTION, 'Save as prompt');

  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
});

describe('editing', () => {
  test('replaces the last message and its reply', async () => {
    const { user } = await renderAnsweredChat();
    await chooseMenuItem(user, QUESTION, 'Edit');

    await sendMessage(user, NEW_QUESTION, 'Edit your message');

    expect(await screen.findByText(NEW_REPLY_END)).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(screen.queryByText(REPLY)).toBeNull();
  });

  test('keeps the new text when the request fails', async () => {
    const { user, api } = await renderAnsweredChat();
    api.failRequests('POST /messages/:id/edit', {
      status: 503,
      code: 'overloaded',
    });
    await chooseMenuItem(user, QUESTION, 'Edit');

    await sendMessage(user, NEW_QUESTION, 'Edit your message');

    await screen.findByText(/busy/);
    expect(screen.getByLabelText('Edit your message')).toHaveDisplayValue(
      NEW_QUESTION,
    );
  });

  test('restores the draft when it is cancelled', async () => {
    const { user } = await renderAnsweredChat();
    await user.paste(screen.getByLabelText('Message Khayal'), 'My draft');
    await chooseMenuItem(user, QUESTION, 'Edit');

    await user.press(await findButton('Cancel editing'));

    expect(screen.getByLabelText('Message Khayal')).toHaveDisplayValue(
      'My draft',
    );
  });

  test('is not offered for an earlier message', async () => {
    const { user } = await renderAnsweredChat();
    await sendMessage(user, NEW_QUESTION);
    await screen.findByText(NEW_REPLY_END);
    await findButton('Regenerate');

    await user.longPress(screen.getByText(QUESTION));

    await screen.findByRole('menuitem', { name: 'Copy' });
    expect(screen.queryByRole('menuitem', { name: 'Edit' })).toBeNull();
  });
});
