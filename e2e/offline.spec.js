import { CONVERSATIONS, expect, test } from './support/chat';
import { openTab } from './support/locators';

const { hunza } = CONVERSATIONS;

const readStorage = page => page.evaluate(() => JSON.stringify(localStorage));

test('a cold start without a network keeps the session, chats, unsent messages and drafts', async ({
  page,
  user,
  openApp,
  device,
  chat,
}) => {
  await user.sendMessage(hunza.en.question);
  await openApp(user);
  await chat.openChat('Hunza');
  await expect(chat.messages.getByText('sunrise at Duikar')).toBeVisible();
  await device.updateControls({ isOffline: true });
  await chat.sendMessage('What should we pack?');
  await chat.input.fill('And in winter');
  await expect.poll(() => readStorage(page)).toContain('sunrise at Duikar');
  await expect.poll(() => readStorage(page)).toContain('And in winter');

  await page.reload();
  await chat.openChat('Hunza');

  await expect(chat.messages.getByText('sunrise at Duikar')).toBeVisible();
  await expect(chat.messages.getByText('What should we pack?')).toBeVisible();
  await expect(chat.getButton('common:retry')).toBeVisible();
  await expect(chat.input).toHaveValue('And in winter');
});

test('a cold start without a network keeps the loaded prompts', async ({
  page,
  user,
  openApp,
  device,
  t,
}) => {
  await openApp(user);
  await openTab(page, t, 'Prompts');
  await expect.poll(() => readStorage(page)).toContain('Leave request');
  await device.updateControls({ isOffline: true });

  await page.reload();
  await openTab(page, t, 'Prompts');

  await expect(page.getByText('Leave request', { exact: true })).toBeVisible();
});

test('corrupt stored state is discarded without a sign-out', async ({
  page,
  user,
  openApp,
  chat,
}) => {
  await user.sendMessage(hunza.en.question);
  await page.addInitScript(() =>
    ['api', 'drafts', 'outbox', 'preferences'].forEach(name =>
      localStorage.setItem(`persist:${name}`, '{"items":"[{'),
    ),
  );

  await openApp(user);
  await chat.openList();

  await expect(chat.getRow('Hunza')).toBeVisible();
});
