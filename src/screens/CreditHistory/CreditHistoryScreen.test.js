import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getButton } from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';

const LEDGER_ROUTE = 'GET /account/ledger';

const findRow = async amount => (await screen.findByText(amount)).parent;

test("lists a new account's grant under today", async () => {
  await renderScreen('CreditHistory');

  expect(await findRow('+50')).toHaveTextContent(/Monthly credits.*Free plan/);
  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('shows the images of one request as one charge', async () => {
  await renderScreen('CreditHistory', {
    seed: ({ account }) =>
      account.createCreations({ kind: 'image', params: { imageCount: 4 } }),
  });

  expect(await findRow('−20')).toHaveTextContent(/^4 images/);
});

test('shows the charge and the refund of a failed video', async () => {
  await renderScreen('CreditHistory', {
    plan: 'allinone',
    seed: ({ api, account }) => {
      api.providers.setBehavior('video', 'failed');
      return account.createCreations({
        kind: 'video',
        params: { durationSeconds: 10 },
      });
    },
  });

  expect(await findRow('−80')).toHaveTextContent(/^10-second video/);
  expect(await findRow('+80')).toHaveTextContent(/Refund.*Video not made/);
});

test('requests the next page at the end of the list', async () => {
  const { api } = await renderScreen('CreditHistory', {
    seed: ({ account }) => account.spendCredits(50),
  });

  await fireEvent(await screen.findByText('Today'), 'endReached');

  await waitFor(() =>
    expect(api.requests).toContainEqual(
      expect.objectContaining({
        path: '/account/ledger',
        query: { cursor: expect.any(String) },
      }),
    ),
  );
});

test('shows a skeleton while the history loads', async () => {
  await renderScreen('CreditHistory', {
    seed: ({ api }) => api.pauseRequests(LEDGER_ROUTE),
  });

  await screen.findByText('Free plan');
  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('loads on Retry after a failure', async () => {
  const { user } = await renderScreen('CreditHistory', {
    seed: ({ api }) => api.dropRequests(LEDGER_ROUTE, { count: 1 }),
  });
  await screen.findByText("Couldn't load your history");

  await user.press(getButton('Retry'));

  expect(await screen.findByText('+50')).toBeOnTheScreen();
});
