import { screen } from '@testing-library/react-native';

import {
  findButton,
  getButton,
  queryButton,
} from '../../../dev/testing/queries';
import { renderApp, renderScreen } from '../../../dev/testing/renderApp';

async function pressVideoOnFreePlan() {
  const app = await renderApp();
  await screen.findByText('Free plan');
  await app.user.press(getButton('Video'));
  return app;
}

const receivePaymentRequired = ({ plan, code }) =>
  renderScreen('CreditHistory', {
    plan,
    seed: ({ api, account }) => {
      api.setCreditBalance(account.id, 1);
      api.failRequests('GET /account/ledger', { status: 402, code });
    },
  });

test('opens instead of Video Studio on the Free plan', async () => {
  const { getCurrentRoute } = await pressVideoOnFreePlan();

  expect(screen.getByText('Make videos with All-in-One')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Home');
});

test('leads to Plans', async () => {
  const { user } = await pressVideoOnFreePlan();

  await user.press(getButton('See plans'));

  expect(await findButton('Get All-in-One')).toBeOnTheScreen();
});

test('closes on "Not now"', async () => {
  const { user } = await pressVideoOnFreePlan();

  await user.press(getButton('Not now'));

  expect(queryButton('See plans')).toBeNull();
});

test.each([
  ['insufficient_credits', 'Not enough credits'],
  ['plan_required', 'Do more with a bigger plan'],
])('opens when a request is refused with %s', async (code, expectedTitle) => {
  await receivePaymentRequired({ plan: 'free', code });

  expect(
    await screen.findByRole('heading', { name: expectedTitle }),
  ).toBeOnTheScreen();
});

test('offers the next plan to an All-in-One user', async () => {
  await receivePaymentRequired({
    plan: 'allinone',
    code: 'insufficient_credits',
  });

  expect(
    await screen.findByText('10,000 credits every month'),
  ).toBeOnTheScreen();
});

test('shows only the reset date on Business', async () => {
  await receivePaymentRequired({
    plan: 'business',
    code: 'insufficient_credits',
  });

  await findButton('Close');
  expect(
    screen.getByText(/^You have 1 credit left\. New credits arrive on \d+ \w+/),
  ).toBeOnTheScreen();
  expect(queryButton('See plans')).toBeNull();
});

test('opens over Video Studio when a Free user arrives from the Gallery', async () => {
  const { user } = await renderScreen('Gallery');
  await user.press(await findButton('Videos'));

  await user.press(await findButton('Create a video'));

  expect(
    await screen.findByText('Make videos with All-in-One'),
  ).toBeOnTheScreen();
});

test('names video when the server refuses a video for the plan', async () => {
  const { user } = await renderScreen('VideoStudio', {
    params: { prompt: 'A desert caravan' },
  });
  await user.press(await findButton('Not now'));

  await user.press(await findButton(/^Generate video/));

  expect(
    await screen.findByText('Make videos with All-in-One'),
  ).toBeOnTheScreen();
});

test('does not mention the Free plan to a subscriber', async () => {
  const { user, api } = await renderScreen('VideoStudio', {
    plan: 'allinone',
    params: { prompt: 'A desert caravan' },
  });
  api.failRequests('POST /creations', { status: 402, code: 'plan_required' });

  await user.press(await findButton(/^Generate video/));

  expect(
    await screen.findByText("This isn't part of your current plan."),
  ).toBeOnTheScreen();
});
