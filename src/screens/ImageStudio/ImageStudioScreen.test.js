import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '../../../dev/testing/renderApp';

const PROMPT = 'A lake in Hunza';

const renderStudio = options =>
  renderScreen('ImageStudio', { params: { prompt: PROMPT }, ...options });
const findGenerateButton = () =>
  screen.findByRole('button', { name: /^Generate \d/ });

const listIdempotencyKeys = api =>
  api.requests
    .filter(({ method, path }) => method === 'POST' && path === '/creations')
    .map(({ headers }) => headers['idempotency-key']);

async function generateImages(user, imageCount = 1) {
  await user.press(
    await screen.findByRole('radio', { name: String(imageCount) }),
  );
  await user.press(await findGenerateButton());
}

test('shows the cost of the chosen count on the button', async () => {
  const { user } = await renderStudio();

  await user.press(await screen.findByRole('radio', { name: '4' }));

  expect(await findGenerateButton()).toHaveAccessibleName(
    'Generate 4 images, 20 credits',
  );
});

test.each([
  ['blank', '  '],
  ['1,001 characters long', 'خ'.repeat(1001)],
])('disables Generate when the prompt is %s', async (description, prompt) => {
  await renderStudio();

  await fireEvent.changeText(
    await screen.findByLabelText('Describe your image'),
    prompt,
  );

  expect(await findGenerateButton()).toBeDisabled();
});

test('fills in the prompt of an idea', async () => {
  const { user } = await renderStudio();

  await user.press(await screen.findByRole('button', { name: 'Truck art' }));

  expect(screen.getByDisplayValue(/truck-art style/)).toBeOnTheScreen();
});

test('states the refund when one image of four fails', async () => {
  const { user, api } = await renderStudio();
  api.providers.setBehavior('image', 'failed', { count: 1 });

  await generateImages(user, 4);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /1 of 4 images couldn't be made.*5 credits were refunded/,
  );
});

test('returns the prompt of a blocked request for editing', async () => {
  const { user, api } = await renderStudio();
  api.providers.setBehavior('image', 'blocked');
  await generateImages(user);
  await screen.findByText("This request can't be created");

  await user.press(screen.getByRole('button', { name: 'Change the prompt' }));

  expect(screen.getByDisplayValue(PROMPT)).toBeOnTheScreen();
});

test('repeats an unconfirmed request with the same idempotency key', async () => {
  const { user, api } = await renderStudio();
  api.failRequests('POST /creations', {
    status: 503,
    code: 'overloaded',
    count: 1,
  });
  await generateImages(user);
  await screen.findByRole('alert');

  await user.press(await findGenerateButton());

  await screen.findByRole('button', { name: 'Open image' });
  const [firstKey, secondKey] = listIdempotencyKeys(api);
  expect(firstKey).toBeDefined();
  expect(secondKey).toBe(firstKey);
});

test('keeps the idempotency key of an unconfirmed request across a restart', async () => {
  const { user, api, restartApp, navigate } = await renderStudio();
  api.dropRequests('POST /creations', { count: 1 });
  await generateImages(user);
  await screen.findByRole('alert');

  await restartApp();
  await navigate('ImageStudio');
  await generateImages(user);

  await screen.findByRole('button', { name: 'Open image' });
  const [firstKey, secondKey] = listIdempotencyKeys(api);
  expect(secondKey).toBe(firstKey);
});

test('charges again for "Generate again"', async () => {
  const { user, account } = await renderStudio();
  await generateImages(user);

  await user.press(
    await screen.findByRole('button', { name: /^Generate again/ }),
  );

  await waitFor(async () =>
    expect((await account.getAccount()).creditBalance).toBe(40),
  );
});

test('opens the upgrade sheet when the balance is too low', async () => {
  const { user } = await renderStudio({
    seed: ({ api, account }) => api.setCreditBalance(account.id, 4),
  });

  await generateImages(user);

  expect(await screen.findByText('Not enough credits')).toBeOnTheScreen();
});

test('says that the studio is unavailable without an image provider', async () => {
  await renderStudio({
    seed: ({ api }) => {
      api.catalog.capabilities.image = false;
    },
  });

  expect(await screen.findByText('Not available right now')).toBeOnTheScreen();
});

test('stops waiting for an image that another device deleted', async () => {
  const { user, api, request } = await renderStudio();
  api.providers.setBehavior('image', 'paused');
  await generateImages(user);
  await screen.findByText(/^You can leave/);
  const [image] = (await request('GET', '/creations')).items;

  await request('DELETE', `/creations/${image.id}`);

  expect(await findGenerateButton()).toBeOnTheScreen();
});

test('announces that the images are ready', async () => {
  const { user } = await renderStudio();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await generateImages(user);

  await screen.findByRole('button', { name: 'Open image' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Ready',
  );
});
