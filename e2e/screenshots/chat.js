import { renderImage } from '../../dev/providers/content/images';
import { CONVERSATIONS, expect, test } from '../support/chat';

const { budget, freelancing, hunza, photo } = CONVERSATIONS;
const FOLLOW_UPS = {
  en: 'What should we pack for April?',
  ur: 'اپریل کے لیے کیا سامان رکھیں؟',
};
const DOCUMENT_QUESTIONS = [
  'How much notice do I need to give if I want to move out early?',
  'When is my deposit returned?',
];

test('chat replies', async ({
  user,
  openApp,
  providers,
  chat,
  language,
  captureScreen,
}) => {
  await openApp(user);
  await chat.openNewChat();
  await expect(chat.getButton('chat:composer.dictate')).toBeVisible();
  await captureScreen('chat-empty');

  providers.setBehavior('chat', 'paused');
  await chat.sendMessage(budget[language].question);
  await expect(chat.messages.getByRole('table')).toBeVisible();
  await captureScreen('chat-streaming');

  providers.setBehavior('chat', 'normal');
  await expect(chat.getButton('chat:reply.regenerate')).toBeVisible();
  await captureScreen('chat-markdown');

  await chat.sendMessage(freelancing.ur.question);
  await expect(chat.getBalance(48)).toBeVisible();
  await expect(chat.getButton('chat:reply.regenerate')).toBeVisible();
  await captureScreen('chat-mixed-script');

  await chat.messages.evaluate(list => (list.scrollTop = 0));
  await chat.getButton('chat:menu').click();
  await captureScreen('chat-header-menu');
});

test('chat message actions', async ({
  user,
  openApp,
  device,
  chat,
  language,
  captureScreen,
}) => {
  await openApp(user);
  await chat.openNewChat();
  await chat.sendMessage(hunza[language].question);
  await expect(chat.getButton('chat:reply.regenerate')).toBeVisible();

  await chat.openMenu(chat.messages.getByText(/Baltit|بلتت/));
  await captureScreen('chat-long-press');

  await chat.chooseMenuItem('chat:message.selectText');
  await captureScreen('chat-select-text');

  await chat.getButton('common:close').last().click();
  await chat.openMenu(chat.messages.getByText(hunza[language].question));
  await chat.chooseMenuItem('common:edit');
  await captureScreen('chat-edit');

  await chat.getButton('chat:edit.cancel').click();
  await device.updateControls({ isOffline: true });
  await chat.sendMessage(FOLLOW_UPS[language]);
  await captureScreen('chat-offline');
});

test('chat failures', async ({
  page,
  user,
  openApp,
  providers,
  chat,
  t,
  language,
  captureScreen,
}) => {
  await openApp(user);
  await chat.openNewChat();
  providers.setBehavior('chat', 'failed');
  await chat.sendMessage(hunza[language].question);
  await expect(chat.getButton('common:retry')).toBeVisible();
  providers.setBehavior('chat', 'blocked', { count: 1 });
  await chat.sendMessage(FOLLOW_UPS[language]);
  await expect(chat.messages).toContainText(
    t('chat:reply.failures.blocked.title'),
  );
  await captureScreen('chat-failed');

  await user.spendCredits(50);
  await chat.sendMessage(FOLLOW_UPS[language]);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('chat-out-of-credits');
});

test('chat loading', async ({
  page,
  user,
  openApp,
  chat,
  t,
  captureScreen,
}) => {
  await user.sendMessage(hunza.en.question);
  const messagesRoute = new Promise(resolve =>
    page.route('**/api/conversations/*/messages', resolve),
  );
  await openApp(user);
  await chat.openChat('Hunza');
  await expect(
    page.getByRole('progressbar', { name: t('common:loading') }),
  ).toBeVisible();
  await captureScreen('chat-loading');

  await (await messagesRoute).abort();
  await expect(chat.getButton('common:retry')).toBeVisible();
  await captureScreen('chat-error');
});

test('chat with a photo', async ({
  page,
  user,
  openApp,
  chat,
  language,
  captureScreen,
}) => {
  await openApp(user);
  await chat.openNewChat();
  await chat.getButton('chat:composer.attach').click();
  await captureScreen('chat-attachment-menu');

  const fileChooser = page.waitForEvent('filechooser');
  await chat.getButton('common:chooseFromLibrary').click();
  const buffer = await renderImage({
    sceneName: 'chai-cup',
    width: 768,
    height: 1024,
  });
  await (
    await fileChooser
  ).setFiles({ name: 'cup.png', mimeType: 'image/png', buffer });
  await expect(chat.getButton('chat:attachment.removePhoto')).toBeVisible();
  await chat.input.fill(photo[language].question);
  await captureScreen('chat-photo-attached');

  await chat.getButton('chat:composer.send').click();
  await expect(chat.getButton('chat:reply.regenerate')).toBeVisible();
  await captureScreen('chat-photo');
});

test('chat with a document', async ({
  page,
  user,
  openApp,
  chat,
  t,
  captureScreen,
}) => {
  await openApp(user);
  await chat.openNewChat();
  await chat.getButton('chat:composer.attach').click();
  const fileChooser = page.waitForEvent('filechooser');
  await chat.getButton('chat:attachment.addDocument').click();
  await (await fileChooser).setFiles('dev/fixtures/rental-agreement.pdf');
  await expect(
    chat.getButton('chat:welcome.suggestions.summary'),
  ).toBeVisible();
  await captureScreen('chat-document-empty');

  for (const question of DOCUMENT_QUESTIONS) {
    await chat.sendMessage(question);
  }
  const chips = chat.messages.getByRole('button', {
    name: t('chat:citation.page', { pageNumber: '' }),
  });
  await expect(chips).toHaveCount(DOCUMENT_QUESTIONS.length);
  await captureScreen('chat-document');

  await chips.first().click();
  await captureScreen('chat-citation');
});
