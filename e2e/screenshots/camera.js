import { renderImage } from '../../dev/providers/content/images';
import { CONVERSATIONS, expect, test } from '../support/chat';
import { openFeature, pickFile } from '../support/documents';

test.beforeEach(({ user, openApp }) => openApp(user));

test('camera capture', async ({
  page,
  t,
  language,
  chat,
  device,
  captureScreen,
}) => {
  const content = await renderImage({
    sceneName: 'chai-cup',
    width: 768,
    height: 1024,
  });
  await openFeature(page, t, 'camera');
  await expect(chat.getButton('camera:takePhoto')).toBeEnabled();
  await captureScreen('camera-viewfinder');

  await pickFile(page, t('chooseFromLibrary'), {
    fileName: 'Cup.png',
    content,
  });
  await chat.input.fill(CONVERSATIONS.photo[language].question);
  await captureScreen('camera-question');

  await device.updateControls({ isOffline: true });
  await captureScreen('camera-offline');
});

test('camera denied', async ({ page, t, chat, device, captureScreen }) => {
  await device.updateControls({ deniedPermissions: ['camera'] });
  await openFeature(page, t, 'camera');
  await expect(chat.getButton('openSettings')).toBeVisible();
  await captureScreen('camera-denied');
});

test('camera error', async ({ page, t, captureScreen }) => {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new Error('The camera is in use'));
  });
  await openFeature(page, t, 'camera');
  await expect(page.getByText(t('camera:unavailable.title'))).toBeVisible();
  await captureScreen('camera-error');
});
