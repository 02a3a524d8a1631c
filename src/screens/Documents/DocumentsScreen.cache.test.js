import { screen, waitFor, within } from '@testing-library/react-native';

import { QUESTION, REPLY } from '../../../dev/testing/chatScreen';
import { findButton, queryButton } from '../../../dev/testing/queries';
import { renderApp } from '../../../dev/testing/renderApp';

const DOCUMENT_QUESTION =
  'How much notice do I need to give if I want to move out early?';

async function seedChats({ account }) {
  const { id: documentId } = await account.uploadDocument();
  return {
    documentReply: await account.sendMessage(DOCUMENT_QUESTION, { documentId }),
    otherReply: await account.sendMessage(QUESTION),
  };
}

async function deleteDocument({ user, navigate }) {
  await navigate('Home');
  await navigate('Documents');
  await user.press(await findButton(/Ready/));
  await user.press(await screen.findByRole('menuitem', { name: 'Delete' }));
  const sheet = within(await screen.findByLabelText('Delete this document?'));
  await user.press(sheet.getByRole('button', { name: 'Delete' }));
  await findButton(/Upload a document/);
}

test("deleting a document keeps another chat's offline copy", async () => {
  const app = await renderApp({ seed: seedChats });
  const { conversationId } = app.seeded.otherReply;
  await app.navigate('Chat', { conversationId });
  await screen.findByText(REPLY);

  await deleteDocument(app);

  app.api.dropRequests('*');
  await app.navigate('Chat', { conversationId });
  expect(await screen.findByText(REPLY)).toBeOnTheScreen();
});

test("deleting a document removes the citations from its chat's offline copy", async () => {
  const app = await renderApp({ seed: seedChats });
  const { conversationId } = app.seeded.documentReply;
  await app.navigate('Chat', { conversationId });
  await findButton('Page 2');

  await deleteDocument(app);

  app.api.dropRequests('*');
  await app.navigate('Chat', { conversationId });
  await screen.findByText(DOCUMENT_QUESTION);
  expect(queryButton('Page 2')).toBeNull();
});

test('deleting a document refetches only its own conversation', async () => {
  const app = await renderApp({ seed: seedChats });
  await app.navigate('Chats');
  await screen.findByText('Recent');

  await deleteDocument(app);

  await waitFor(() =>
    expect(
      app.api.requests
        .map(({ path }) => path)
        .filter(path => path.startsWith('/conversations/')),
    ).toEqual([`/conversations/${app.seeded.documentReply.conversationId}`]),
  );
});
