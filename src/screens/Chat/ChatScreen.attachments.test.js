import { screen, waitFor } from '@testing-library/react-native';
import { sendMessage } from '../../../dev/testing/chatScreen';
import { findButton } from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';
import { SPEECH } from '../../../dev/testing/soundLevels';
import { isolateLtr } from '../../utils/script';

const PHOTO = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  type: 'image/jpeg',
};
const PHOTO_QUESTION = 'What is this pattern?';
const DOCUMENT_QUESTION =
  'How much notice do I need to give if I want to move out early?';

async function chooseAttachment(user, sourceName) {
  await user.press(await findButton('Attach a photo or document'));
  await user.press(await findButton(sourceName));
}

function renderDocumentChat() {
  return renderScreen('Chat', {
    seed: async ({ account }) => {
      const { id } = await account.uploadDocument();
      return account.sendMessage(DOCUMENT_QUESTION, { documentId: id });
    },
    params: ({ conversationId }) => ({ conversationId }),
  });
}

describe('a photo', () => {
  test('from the library shows its cost before it is sent', async () => {
    const { user } = await renderScreen('Chat');

    await chooseAttachment(user, 'Choose from library');

    expect(await screen.findByLabelText('Attached photo')).toBeOnTheScreen();
    expect(screen.getByText('2 credits a question')).toBeOnTheScreen();
  });

  test('can be removed from the composer', async () => {
    const { user } = await renderScreen('Chat', { params: { photo: PHOTO } });

    await user.press(await findButton('Remove photo'));

    expect(screen.queryByLabelText('Attached photo')).toBeNull();
  });

  test('from the camera is sent at once with its question', async () => {
    await renderScreen('Chat', {
      params: {
        photo: PHOTO,
        initialText: PHOTO_QUESTION,
        sendImmediately: true,
      },
    });

    await findButton('Regenerate');

    expect(await screen.findByLabelText('Your photo')).toBeOnTheScreen();
    expect(await findButton('48 credits')).toBeOnTheScreen();
  });

  test('is not uploaded again by Retry', async () => {
    const { user, api } = await renderScreen('Chat', {
      params: { photo: PHOTO },
    });
    api.dropRequests('POST /conversations/:id/messages', { count: 1 });
    await sendMessage(user, PHOTO_QUESTION, 'Ask about this photo');

    await user.press(await findButton('Retry'));
    await findButton('Regenerate');

    expect(
      api.requests.filter(({ path }) => path === '/attachments'),
    ).toHaveLength(1);
  });

  test('is not offered when the server cannot read photos', async () => {
    const { user } = await renderScreen('Chat', {
      seed: ({ api }) =>
        Object.assign(api.catalog.capabilities, { vision: false }),
    });
    await findButton('Dictate');

    await user.press(await findButton('Attach a photo or document'));

    await findButton('Add a document');
    expect(screen.queryByText('Take a photo')).toBeNull();
  });
});

describe('a document', () => {
  test('opens its chat once it is ready, with the typed question', async () => {
    const { user } = await renderScreen('Chat');
    await user.paste(
      screen.getByLabelText('Message Khayal'),
      DOCUMENT_QUESTION,
    );

    await chooseAttachment(user, 'Add a document');

    expect(
      await screen.findByLabelText('Ask about this file'),
    ).toHaveDisplayValue(DOCUMENT_QUESTION);
    expect(
      await screen.findByText('3 pages · 2 credits a question'),
    ).toBeOnTheScreen();
  });

  test('is named left-to-right, as in Documents', async () => {
    await renderDocumentChat();

    expect(
      await screen.findByText(isolateLtr('Rental agreement.pdf')),
    ).toBeOnTheScreen();
  });

  test('shows the cited passage when its page chip is pressed', async () => {
    const { user } = await renderDocumentChat();

    await user.press(await findButton('Page 2'));

    expect(
      await screen.findByRole('heading', { name: 'Page 2 of 3' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/Either party may end this agreement/),
    ).toBeOnTheScreen();
  });

  test('copies the cited passage', async () => {
    const { user, services, seeded } = await renderDocumentChat();
    await user.press(await findButton('Page 2'));

    await user.press(await findButton('Copy quote'));

    const { text } = seeded.citations.find(
      ({ pageNumber }) => pageNumber === 2,
    );
    expect(services.clipboard.copyText).toHaveBeenCalledWith(text);
  });
});

describe('voice', () => {
  test('dictation adds editable text to the draft', async () => {
    const { user, api, device } = await renderScreen('Chat');
    api.providers.setTranscript('for two days');
    await user.paste(screen.getByLabelText('Message Khayal'), 'Plan a trip');

    await user.press(await findButton('Dictate'));
    await device.emitMicrophoneLevels(SPEECH, 1000);
    await user.press(await findButton('Finish dictation'));

    expect(await screen.findByLabelText('Message Khayal')).toHaveDisplayValue(
      'Plan a trip for two days',
    );
  });

  test('a spoken reply can be replayed', async () => {
    const { user, services } = await renderScreen('Chat', {
      seed: async ({ account, request }) => {
        const { id } = await request('POST', '/conversations', {});
        await account.uploadFile(`/conversations/${id}/voice-turns`, 'speech');
        return id;
      },
      params: conversationId => ({ conversationId }),
    });

    await user.press(await findButton('Listen'));

    await waitFor(() =>
      expect(services.audioPlayer.play).toHaveBeenCalledWith(
        expect.objectContaining({ uri: expect.stringContaining('/media/') }),
      ),
    );
  });
});
