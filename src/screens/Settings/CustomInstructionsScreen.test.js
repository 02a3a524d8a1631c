import { screen, waitFor } from '@testing-library/react-native';

import { getButton } from '../../../dev/testing/queries';
import { renderScreen } from '../../../dev/testing/renderApp';

const SAVED_TEXT = 'I run a shop in Multan.';

async function renderEditor() {
  const app = await renderScreen('CustomInstructions', {
    seed: ({ request }) =>
      request('PATCH', '/account', { customInstructions: SAVED_TEXT }),
  });
  return { ...app, field: await screen.findByDisplayValue(SAVED_TEXT) };
}

test('disables Save until the text changes', async () => {
  await renderEditor();

  expect(getButton('Save')).toBeDisabled();
});

test.each([
  [' جواب مختصر رکھیں۔\n', 'جواب مختصر رکھیں۔'],
  ['', ''],
])('saves %j and leaves the screen', async (typedText, customInstructions) => {
  const { user, field, account, getCurrentRoute } = await renderEditor();
  await user.paste(field, typedText);

  await user.press(getButton('Save'));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  expect(await account.getAccount()).toMatchObject({ customInstructions });
});

test('appends an example on a new line', async () => {
  const { user, field } = await renderEditor();

  await user.press(getButton('Give prices in Pakistani rupees.'));

  expect(field).toHaveProp(
    'value',
    `${SAVED_TEXT}\nGive prices in Pakistani rupees.`,
  );
});

test('counts an emoji as one character', async () => {
  const { user, field } = await renderEditor();

  await user.paste(field, '🌙'.repeat(1500));

  expect(getButton('Save')).toBeEnabled();
});

test('refuses more than 1,500 characters', async () => {
  const { user, field } = await renderEditor();

  await user.paste(field, 'a'.repeat(1501));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use 1,500 characters or fewer.',
  );
  expect(getButton('Save')).toBeDisabled();
});

test('keeps the text when moderation blocks it', async () => {
  const { user, field, api } = await renderEditor();
  api.failRequests('PATCH /account', { status: 422, code: 'content_blocked' });
  await user.paste(field, 'Blocked text');

  await user.press(getButton('Save'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/safety rules/);
  expect(field).toHaveDisplayValue('Blocked text');
});

test.each([
  ['Keep editing', 'CustomInstructions'],
  ['Discard', 'Home'],
])(
  'asks before leaving with changes, and "%s" ends on %s',
  async (buttonName, expectedRouteName) => {
    const { user, field, getCurrentRoute } = await renderEditor();
    await user.paste(field, 'Unsaved text');
    await user.press(getButton('Back'));

    await user.press(getButton(buttonName));

    expect(getCurrentRoute().name).toBe(expectedRouteName);
  },
);
