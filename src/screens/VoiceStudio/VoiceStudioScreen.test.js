import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { findButton } from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';

const findGenerateButton = () => findButton(/Generate audio/);

async function renderWithText(text = 'Welcome to our shop.') {
  const app = await renderScreen('VoiceStudio');
  await screen.findByRole('radio', { name: /Mehr/ });
  await fireEvent.changeText(screen.getByLabelText('Text'), text);
  return app;
}

test('generates a clip in the selected voice', async () => {
  const { user, request } = await renderWithText();
  await user.press(screen.getByRole('radio', { name: /Sahil/ }));

  await user.press(await findGenerateButton());

  await findButton('Play');
  expect((await request('GET', '/creations')).items).toMatchObject([
    {
      kind: 'audio',
      prompt: 'Welcome to our shop.',
      params: { voiceId: 'sahil' },
    },
  ]);
});

test('scrolls the generated clip into view', async () => {
  const { user } = await renderWithText();
  await user.press(await findGenerateButton());

  await fireEvent(await screen.findByTestId('speech-result'), 'layout');

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
});

test('prices the text by code points', async () => {
  await renderWithText('🌙'.repeat(201));

  expect(await findGenerateButton()).toHaveTextContent(/2 credits/);
});

test.each([
  ['blank text', '  '],
  ['2,001 characters', 'a'.repeat(2001)],
])('disables Generate for %s', async (_, text) => {
  await renderWithText(text);

  expect(await findGenerateButton()).toBeDisabled();
});

test('disables Generate while offline', async () => {
  const { device } = await renderWithText();

  await device.setOnline(false);

  expect(await findGenerateButton()).toBeDisabled();
});

test.each([
  ['failed', /couldn't be made.*refunded/],
  ['blocked', /can't be created.*refunded/],
])('a %s clip states the refund', async (behavior, expectedText) => {
  const { api, user } = await renderWithText();
  api.providers.setBehavior('speech', behavior);

  await user.press(await findGenerateButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
});

test('previews a voice without selecting it', async () => {
  const { user, device } = await renderWithText();

  await user.press(await findButton('Hear Sahil'));

  expect(device.getPlayingUri()).toMatch(/sahil-en/);
  expect(screen.getByRole('radio', { name: /Mehr/ })).toBeChecked();
});

test('Retry loads the voices after a failure', async () => {
  const { user, seeded: restoreRequests } = await renderScreen('VoiceStudio', {
    seed: ({ api }) => api.dropRequests('GET /voices'),
  });
  await screen.findByText("Couldn't load voices");
  restoreRequests();

  await user.press(await findButton('Retry'));

  expect(await screen.findByRole('radio', { name: /Mehr/ })).toBeChecked();
});
