import { screen, waitFor, within } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing/renderApp';

const FILE_NAME = /Rental agreement\.pdf/;

const seedReadyDocument = ({ account }) => account.uploadDocument();

const seedFailedDocument = ({ api, account }) => {
  api.providers.setBehavior('vision', 'failed');
  return account.uploadDocument();
};

async function chooseDelete(user) {
  await user.press(await screen.findByRole('button', { name: /Ready/ }));
  await user.press(await screen.findByRole('menuitem', { name: 'Delete' }));
  return within(await screen.findByLabelText('Delete this document?'));
}

test('shows only the upload card, with the limits, to a new account', async () => {
  await renderScreen('Documents');

  expect(
    await screen.findByRole('button', { name: /20 MB.* and 200 pages/ }),
  ).toBeEnabled();
  expect(screen.queryByText('Your documents')).not.toBeOnTheScreen();
});

test('shows a skeleton while the list loads', async () => {
  await renderScreen('Documents', {
    seed: ({ api }) => api.pauseRequests('GET /documents'),
  });

  expect(
    await screen.findByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('loads the list on Retry after an error', async () => {
  const { user } = await renderScreen('Documents', {
    seed: ({ api, account }) => {
      api.dropRequests('GET /documents', { count: 1 });
      return account.uploadDocument();
    },
  });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(FILE_NAME)).toBeOnTheScreen();
});

test('opens a chat bound to the document on Ask', async () => {
  const {
    user,
    seeded: document,
    getCurrentRoute,
  } = await renderScreen('Documents', { seed: seedReadyDocument });

  await user.press(await screen.findByRole('button', { name: /^Ask about/ }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Chat',
    params: { documentId: document.id },
  });
});

test.each([
  ['en', 'No readable text'],
  ['ur', 'پڑھنے کے قابل متن نہیں'],
])('gives the reason for a failure in %s', async (language, expectedReason) => {
  await renderScreen('Documents', { language, seed: seedFailedDocument });

  expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
});

test('deletes a failed document without confirmation', async () => {
  const { user } = await renderScreen('Documents', {
    seed: seedFailedDocument,
  });

  await user.press(await screen.findByRole('button', { name: /^Remove/ }));

  await waitFor(() =>
    expect(screen.queryByText('Failed')).not.toBeOnTheScreen(),
  );
});

test('deletes a ready document after confirmation', async () => {
  const { user, request } = await renderScreen('Documents', {
    seed: seedReadyDocument,
  });
  const sheet = await chooseDelete(user);

  await user.press(sheet.getByRole('button', { name: 'Delete' }));

  await screen.findByRole('button', { name: /Upload a document/ });
  expect(screen.queryByText('Ready')).not.toBeOnTheScreen();
  expect((await request('GET', '/documents')).items).toEqual([]);
});

test('keeps the document and reports the error when deletion fails', async () => {
  const { user, api } = await renderScreen('Documents', {
    seed: seedReadyDocument,
  });
  api.dropRequests('DELETE /documents/:id');
  const sheet = await chooseDelete(user);

  await user.press(sheet.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('Check your connection.')).toBeOnTheScreen();
  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('keeps the list readable and disables uploads while offline', async () => {
  const { device } = await renderScreen('Documents', {
    seed: seedReadyDocument,
  });
  await screen.findByText(FILE_NAME);

  await device.setOnline(false);

  expect(screen.getByText(FILE_NAME)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Upload a document/ }),
  ).toBeDisabled();
});
