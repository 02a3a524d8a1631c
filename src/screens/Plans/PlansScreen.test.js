import { screen, waitFor } from '@testing-library/react-native';

import { getButton, queryButton } from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';
import { setFontScale } from '../../../dev/testing/setFontScale';
import { ServiceError } from '../../services/ServiceError';

const ENTITLEMENT_ROUTE = 'PUT /account/entitlement';
const SUCCESS_MESSAGE = "You're on All-in-One.";

const getPlanOption = name =>
  screen.getByRole('radio', { name: new RegExp(`^${name}`) });

async function renderPlans(options) {
  const app = await renderScreen('Plans', options);
  app.services.billing.purchase.mockImplementation(async (plan, userId) =>
    app.api.issueReceipt({ userId, plan }),
  );
  await screen.findByText('Current plan');
  return app;
}

describe('comparison', () => {
  test('shows the prices of the store and the credits of the catalog', async () => {
    await renderPlans();

    expect(getPlanOption('Free')).toHaveTextContent(/Current plan.*50 credits/);
    expect(getPlanOption('All-in-One')).toHaveTextContent(/Rs 1,500.*2,000/);
    expect(getPlanOption('Business')).toHaveTextContent(/Rs 6,000.*10,000/);
  });

  test('lists what credits buy', async () => {
    const { user } = await renderPlans();

    await user.press(getButton('What do credits buy?'));

    expect(screen.getByText('Video, per 5 seconds')).toBeOnTheScreen();
    expect(screen.getByText('40 credits')).toBeOnTheScreen();
  });

  test('explains that a downgrade applies at the end of the period', async () => {
    const { user } = await renderPlans({ plan: 'business' });

    await user.press(getPlanOption('All-in-One'));

    expect(
      screen.getByText(/You keep your current plan until/),
    ).toBeOnTheScreen();
    expect(getButton('Switch to All-in-One')).toBeEnabled();
  });

  test('disables purchase when the store has no prices', async () => {
    await renderPlans({
      seed: ({ services }) =>
        services.billing.getPlans.mockResolvedValue([
          { id: 'allinone', price: null },
        ]),
    });

    expect(
      await screen.findByText("Purchases aren't available right now."),
    ).toBeOnTheScreen();
    expect(getButton('Get All-in-One')).toBeDisabled();
  });

  test('disables purchase when the server cannot verify receipts', async () => {
    await renderPlans({
      seed: ({ api }) => {
        api.catalog.capabilities.billing = false;
      },
    });

    await screen.findByText("Purchases aren't available right now.");
    expect(getButton('Get All-in-One')).toBeDisabled();
  });

  test('shows an error when the catalog cannot be loaded', async () => {
    await renderScreen('Plans', {
      seed: ({ api }) => api.dropRequests('GET /catalog'),
    });

    expect(
      await screen.findByText("Couldn't load the plans"),
    ).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('activates the selected plan', async () => {
    const { user } = await renderPlans();

    await user.press(getButton('Get All-in-One'));

    await screen.findByText(SUCCESS_MESSAGE);
    expect(getPlanOption('All-in-One')).toHaveTextContent(/Current plan/);
    expect(queryButton('Get All-in-One')).toBeNull();
  });

  test('remains available at 200% text size', async () => {
    await setFontScale(2);

    await renderPlans();

    expect(getButton('Get All-in-One')).toBeEnabled();
  });

  test('shows no error when it is cancelled', async () => {
    const { user, services } = await renderPlans();
    services.billing.purchase.mockResolvedValue(null);

    await user.press(getButton('Get All-in-One'));

    await waitFor(() => expect(getButton('Get All-in-One')).toBeEnabled());
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('explains a refused payment', async () => {
    const { user, services } = await renderPlans();
    services.billing.purchase.mockRejectedValue(
      new ServiceError('purchase_refused'),
    );

    await user.press(getButton('Get All-in-One'));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /declined the payment/,
    );
  });

  test('is submitted again after a server error', async () => {
    const { user, api } = await renderPlans();
    api.failRequests(ENTITLEMENT_ROUTE, {
      status: 500,
      code: 'internal_error',
      count: 1,
    });

    await user.press(getButton('Get All-in-One'));

    expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  });

  test('is submitted again after a restart', async () => {
    const { user, api, restartApp } = await renderPlans();
    const restoreRequests = api.dropRequests(ENTITLEMENT_ROUTE);
    await user.press(getButton('Get All-in-One'));
    await screen.findByText('Activating your plan');

    await restartApp();
    restoreRequests();

    expect(await screen.findByText('2,000')).toBeOnTheScreen();
  });

  test('is abandoned when the server refuses the receipt', async () => {
    const { user, api } = await renderPlans();
    api.failRequests(ENTITLEMENT_ROUTE, {
      status: 422,
      code: 'invalid_receipt',
    });

    await user.press(getButton('Get All-in-One'));

    expect(await screen.findByText(/couldn't be verified/)).toBeOnTheScreen();
    expect(getButton('Get All-in-One')).toBeEnabled();
  });
});

describe('restore', () => {
  test('activates an earlier purchase', async () => {
    const { user, api, account, services } = await renderPlans();
    services.billing.restore.mockResolvedValue(
      api.issueReceipt({ userId: account.id, plan: 'allinone' }),
    );

    await user.press(getButton('Restore'));

    expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  });

  test('reports that there is no purchase', async () => {
    const { user } = await renderPlans();

    await user.press(getButton('Restore'));

    expect(
      await screen.findByText("There's no purchase to restore."),
    ).toBeOnTheScreen();
  });
});

test("opens the store's subscription page", async () => {
  const { user, services } = await renderPlans({ plan: 'allinone' });

  await user.press(getButton('Manage subscription'));

  expect(services.billing.openManage).toHaveBeenCalledTimes(1);
});
