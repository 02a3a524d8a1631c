import { CONVERSATIONS, expect, test } from './support/chat';
import { openTab } from './support/locators';

const { budget, hunza } = CONVERSATIONS;

test('acceptance check 1: a new account starts empty with 50 credits', async ({
  page,
  user,
  openApp,
  chat,
  t,
}) => {
  await openApp(user);
  await expect(chat.getBalance(50)).toBeVisible();

  await chat.openList();
  await expect(page.getByText('Start your first chat')).toBeVisible();

  await openTab(page, t, 'Gallery');
  await expect(page.getByText('Nothing created yet')).toBeVisible();

  await openTab(page, t, 'Prompts');
  await page.getByRole('radio', { name: 'My prompts' }).click();
  await expect(page.getByText('No saved prompts yet')).toBeVisible();
});

test('search finds an Urdu word typed on an Arabic keyboard', async ({
  page,
  user,
  openApp,
  chat,
}) => {
  const arabicKeyboardSpelling = '\u0643ر\u064Aم';
  await user.sendMessage(hunza.ur.question);
  await user.sendMessage(budget.en.question);
  await openApp(user);
  await chat.openList();
  await expect(chat.getRow('budget')).toBeVisible();

  await page.getByRole('searchbox').fill(arabicKeyboardSpelling);

  await expect(chat.getRow('budget')).toBeHidden();
  await expect(chat.getRow('ہنزہ')).toBeVisible();
});

test('search treats wildcards, quotes and backslashes as text', async ({
  page,
  user,
  openApp,
  chat,
}) => {
  await user.sendMessage(hunza.en.question);
  await openApp(user);
  await chat.openList();

  await page.getByRole('searchbox').fill(`%_'"\\`);

  await expect(page.getByText('No matches for')).toBeVisible();
});

test('scrolling loads the next page of chats', async ({
  page,
  user,
  openApp,
  chat,
}) => {
  await user.sendMessage(budget.en.question);
  await Promise.all(
    Array.from({ length: 32 }, () => user.sendMessage(hunza.en.question)),
  );
  await openApp(user);
  await chat.openList();
  await chat.getRow('Hunza').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(chat.getRow('budget')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

for (const language of ['en', 'ur']) {
  test.describe(`in ${language}`, () => {
    test.use({ language });

    test('a swipe deletes a chat', async ({ page, user, openApp, chat, t }) => {
      await user.sendMessage(hunza.en.question);
      await openApp(user);
      await chat.openList();

      await chat.swipeRow('Hunza');
      await chat.getButton('common:delete').click();
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('common:delete') })
        .click();

      await expect(page.getByText(t('chats:empty.title'))).toBeVisible();
      await expect
        .poll(() => user.request('GET', '/conversations'))
        .toMatchObject({ items: [] });
    });
  });
}
