import { seedContent } from '../../dev/accounts/seedContent';
import { CONVERSATIONS, expect, test } from '../support/chat';
import { getRadio, openTab } from '../support/locators';
import { fillStudioPrompt, generateImages } from '../support/studio';
import { openVoiceChat } from '../support/voice';

test.use({ plan: 'allinone' });

test('screens of docs/images/screens.jpg', async ({
  page,
  user,
  openApp,
  chat,
  t,
  captureScreen,
}) => {
  await seedContent(user, capability =>
    ['image', 'video', 'speech'].includes(capability),
  );
  const { conversationId } = await user.sendMessage(
    CONVERSATIONS.freelancing.ur.question,
  );
  await openApp(user);
  await expect(page.getByText(t('gallery:recent'))).toBeVisible();
  await captureScreen('readme-home');

  await openTab(page, t, 'Gallery');
  await captureScreen('readme-gallery');

  const { title } = await user.request(
    'GET',
    `/conversations/${conversationId}`,
  );
  await chat.openChat(title);
  await expect(chat.getButton('chat:reply.regenerate')).toBeVisible();
  await captureScreen('readme-chat');

  await page.reload();
  await fillStudioPrompt(
    page,
    t,
    'image',
    'A turquoise lake in Hunza, snowy peaks and a small red boat',
  );
  await generateImages(page, t, 4);
  await page.getByRole('button', { name: t('studio:generateAgain') }).waitFor();
  await captureScreen('readme-image-studio');

  await page.reload();
  await openVoiceChat(page, t);
  await expect(chat.getButton('voice:chat.holdToTalk')).toBeEnabled();
  await getRadio(page, t('voice:chat.handsFree')).click();
  await captureScreen('readme-voice-chat');
});
