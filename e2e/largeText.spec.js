import { expect, test } from './support/chat';
import { getButton } from './support/locators';
import { openSettingsRow } from './support/settings';

test.use({ viewport: { width: 360, height: 640 } });

test("at 200% text, the composer's buttons are below its input", async ({
  user,
  openApp,
  device,
  chat,
}) => {
  await openApp(user);
  await device.updateControls({ fontScale: 2 });

  await chat.openNewChat();

  const input = await chat.input.boundingBox();
  const sendButton = await chat.getButton('chat:composer.send').boundingBox();
  expect(sendButton.y).toBeGreaterThanOrEqual(input.y + input.height);
});

test("at 200% text, a creation's actions scroll with its content", async ({
  page,
  user,
  openApp,
  device,
  t,
}) => {
  const [{ prompt }] = await user.createCreations({ kind: 'image' });
  await openApp(user);
  await page.getByRole('button', { name: prompt }).click();
  const deleteButton = getButton(page, t('delete'));
  await expect(deleteButton).toBeInViewport();

  await device.updateControls({ fontScale: 2 });

  await expect(deleteButton).not.toBeInViewport();
  await deleteButton.scrollIntoViewIfNeeded();
  await expect(deleteButton).toBeInViewport();
});

test('at 200% text, a long sheet scrolls to its last button', async ({
  page,
  user,
  openApp,
  device,
  t,
}) => {
  await openApp(user);
  await device.updateControls({ fontScale: 2 });
  await openSettingsRow(page, t, t('account:deletion.label'));

  await getButton(page, t('account:deletion.cancel')).click();

  await expect(page.getByRole('dialog')).toBeHidden();
});
