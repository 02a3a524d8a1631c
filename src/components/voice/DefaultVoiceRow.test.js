import { screen } from '@testing-library/react-native';

import { findButton } from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';

async function selectSahil(user) {
  await user.press(await findButton(/Default voice/));
  await user.press(await screen.findByRole('radio', { name: /Sahil/ }));
}

test('Voice Chat starts with the default voice', async () => {
  const { user, navigate } = await renderScreen('Settings');
  await selectSahil(user);

  await navigate('VoiceChat');

  expect(await findButton('Voice: Sahil')).toBeVisible();
});

test('restores the previous voice with a notice when saving fails', async () => {
  const { api, user } = await renderScreen('Settings');
  api.dropRequests('PATCH /account');

  await selectSahil(user);

  await screen.findByText('Check your connection.');
  expect(await findButton(/Default voice/)).toHaveTextContent(/Mehr/);
});
