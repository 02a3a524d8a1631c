import { fireEvent, screen } from '@testing-library/react-native';

import { pullToRefresh } from '../../../dev/testing/pullToRefresh';
import { renderScreen } from '../../../dev/testing/renderApp';

const OWN_PROMPT = {
  title: 'Shop sign',
  body: 'A painted shop sign',
  target: 'image',
  category: 'images',
  language: 'en',
};

async function renderOwnPrompts() {
  const app = await renderScreen('Prompts', {
    params: { source: 'own' },
    seed: ({ request }) => request('POST', '/prompts', OWN_PROMPT),
  });
  await screen.findByText(OWN_PROMPT.title);
  return app;
}

async function chooseMenuItem(user, name) {
  await user.press(
    screen.getByRole('button', { name: 'Options for Shop sign' }),
  );
  await user.press(await screen.findByRole('menuitem', { name }));
}

test('lists the built-in prompts of the UI language only', async () => {
  await renderScreen('Prompts', { language: 'ur' });

  await screen.findByText('چھٹی کی درخواست');

  expect(screen.queryByText('Leave request')).toBeNull();
});

test('filters the library by category', async () => {
  const { user } = await renderScreen('Prompts');

  await user.press(screen.getByRole('button', { name: 'Study' }));

  await screen.findByText('Exam revision plan');
  expect(screen.queryByText('Leave request')).toBeNull();
});

test('finds an Urdu prompt under the English UI', async () => {
  await renderScreen('Prompts');

  await fireEvent.changeText(screen.getByRole('searchbox'), 'مہندی');

  expect(await screen.findByText('مہندی کا ڈیزائن')).toBeOnTheScreen();
});

test('opens the target of a prompt without variables at once', async () => {
  const { user } = await renderOwnPrompts();

  await user.press(screen.getByRole('button', { name: 'Use Shop sign' }));

  expect(
    await screen.findByLabelText('Describe your image'),
  ).toHaveDisplayValue(OWN_PROMPT.body);
});

test('lists a new prompt under My prompts', async () => {
  const { user } = await renderScreen('Prompts');
  await user.press(screen.getByRole('button', { name: 'New prompt' }));
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Greeting');
  await user.press(screen.getByRole('button', { name: 'Add a blank' }));

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(
    await screen.findByRole('button', { name: 'Use Greeting' }),
  ).toBeOnTheScreen();
});

test('lists an edited prompt with its new title', async () => {
  const { user } = await renderOwnPrompts();
  await chooseMenuItem(user, 'Edit');
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Banner');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(
    await screen.findByRole('button', { name: 'Use Banner' }),
  ).toBeOnTheScreen();
});

test('refuses to save a prompt without a title', async () => {
  const { user } = await renderScreen('PromptEditor', {
    params: { body: 'A sent message' },
  });

  await user.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText("This can't be empty.")).toBeOnTheScreen();
});

test('asks before discarding an edit', async () => {
  const { user } = await renderScreen('PromptEditor');
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Draft');

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows the empty state after the last prompt is deleted', async () => {
  const { user } = await renderOwnPrompts();
  await chooseMenuItem(user, 'Delete');

  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('No saved prompts yet')).toBeOnTheScreen();
});

test('restores a prompt, with a notice, when its deletion fails', async () => {
  const { user, api } = await renderOwnPrompts();
  api.dropRequests('DELETE /prompts/:id');
  await chooseMenuItem(user, 'Delete');

  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  await screen.findByRole('alert');
  expect(await screen.findByText(OWN_PROMPT.title)).toBeOnTheScreen();
});

test('a pull refreshes an empty list', async () => {
  const { request } = await renderScreen('Prompts', {
    params: { source: 'own' },
  });
  const emptyTitle = await screen.findByText('No saved prompts yet');
  await request('POST', '/prompts', OWN_PROMPT);

  await pullToRefresh(emptyTitle);

  expect(await screen.findByText(OWN_PROMPT.title)).toBeOnTheScreen();
});
