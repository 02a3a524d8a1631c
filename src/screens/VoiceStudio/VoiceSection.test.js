import { fireEvent, screen } from '@testing-library/react-native';

import { findButton } from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';

const renderWithClones = (...names) =>
  renderScreen('VoiceStudio', {
    plan: 'allinone',
    seed: ({ account }) =>
      Promise.all(names.map(name => account.cloneVoice(name))),
  });

async function selectOption(user, optionName) {
  await user.press(await findButton('Options for My voice'));
  await user.press(await screen.findByRole('menuitem', { name: optionName }));
}

test('cloning on Free opens the upgrade sheet', async () => {
  const { user } = await renderScreen('VoiceStudio');

  await user.press(await findButton('Clone a voice'));

  expect(await findButton('See plans')).toBeOnTheScreen();
});

test("cloning at the plan's limit names the limit", async () => {
  const { user } = await renderWithClones('One', 'Two', 'Three');
  await screen.findByRole('radio', { name: /Three/ });

  await user.press(await findButton('Clone a voice'));

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 3 cloned voices/);
});

test('renames a cloned voice', async () => {
  const { user } = await renderWithClones('My voice');
  await selectOption(user, 'Rename');

  await fireEvent.changeText(
    await screen.findByLabelText('Voice name'),
    'Story voice',
  );
  await user.press(await findButton('Save'));

  expect(
    await screen.findByRole('radio', { name: /Story voice/ }),
  ).toBeVisible();
});

test('deleting the selected voice selects the first stock voice', async () => {
  const { user } = await renderWithClones('My voice');
  await user.press(await screen.findByRole('radio', { name: /My voice/ }));
  await selectOption(user, 'Delete');

  await user.press(await findButton('Delete'));

  await screen.findByRole('radio', { name: /Mehr/, checked: true });
  expect(screen.queryByRole('radio', { name: /My voice/ })).toBeNull();
});

test('keeps the voice and shows a notice when deletion fails', async () => {
  const { api, user } = await renderWithClones('My voice');
  api.dropRequests('DELETE /voices/:id');
  await selectOption(user, 'Delete');

  await user.press(await findButton('Delete'));

  await screen.findByText('Check your connection.');
  expect(await screen.findByRole('radio', { name: /My voice/ })).toBeVisible();
});

test('a stock voice has no options', async () => {
  await renderWithClones('My voice');

  expect(
    await screen.findAllByRole('button', { name: /^Options for/ }),
  ).toHaveLength(1);
});
