import { renderImage } from '../dev/providers/content/images';
import { expect, test } from './support/chat';
import { openFeature, pickFile } from './support/documents';

test.beforeEach(({ user, openApp }) => openApp(user));

test('acceptance check 8: a denied camera offers the settings and the library', async ({
  page,
  t,
  device,
}) => {
  await device.updateControls({ deniedPermissions: ['camera'] });
  const content = await renderImage({
    sceneName: 'chai-cup',
    width: 768,
    height: 1024,
  });

  await openFeature(page, t, 'camera');

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();
  expect(await device.getEvents()).toContainEqual({ type: 'openSettings' });
  await pickFile(page, 'Choose from library', { fileName: 'Cup.png', content });
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
});

test('answers a question about a captured photo for 2 credits', async ({
  page,
  t,
  chat,
}) => {
  await openFeature(page, t, 'camera');
  await chat.getButton('camera:takePhoto').click();

  await chat.sendMessage('What is this pattern?');

  await expect(chat.getButton('chat:reply.regenerate')).toBeVisible();
  await expect(
    chat.messages.getByRole('img', { name: 'Your photo' }),
  ).toBeVisible();
  await expect(chat.getBalance(48)).toBeVisible();
});
