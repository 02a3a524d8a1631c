import { expect, test } from '../support/chat';
import { getButton, getRadio, openTab } from '../support/locators';
import { openVoiceStudio } from '../support/voice';

const LONG_TITLES = {
  en: 'Scholarship application for the University of the Punjab',
  ur: 'پنجاب یونیورسٹی کے وظیفے کے لیے صحیح درخواست کیسے لکھیے',
};
const LONG_VOICE_NAMES = {
  en: 'Grandfather reading bedtime stories',
  ur: 'کہانیاں سناتے ہوئے دادا جان کی آواز',
};

const buildLongEmail = domain =>
  `muhammad.abdul.rehman.siddiqui@students.${domain}.example.com`;

test('long address at sign-in', async ({
  page,
  openApp,
  language,
  t,
  captureScreen,
}) => {
  await openApp();
  await page
    .getByLabel(t('signIn:email'), { exact: true })
    .fill(buildLongEmail(`college-${language}`));
  await page.getByRole('button', { name: t('signIn:sendCode') }).click();
  await expect(page.getByLabel(t('signIn:code.label'))).toBeAttached();
  await captureScreen('long-code-entry');
});

test('long titles', async ({
  page,
  createUser,
  openApp,
  chat,
  language,
  t,
  captureScreen,
}) => {
  const title = LONG_TITLES[language];
  const paragraph = Array(5).fill(title).join(' ');
  const user = await createUser({
    plan: 'allinone',
    email: buildLongEmail(`university-${language}`),
  });
  const { id } = await user.request('POST', '/conversations', {});
  await user.sendMessage(paragraph, { conversationId: id });
  await user.request('PATCH', `/conversations/${id}`, { title });
  await user.request('POST', '/prompts', {
    title,
    body: paragraph,
    target: 'chat',
    category: 'study',
    language,
  });
  await user.createCreations({ kind: 'image', prompt: paragraph });
  await user.cloneVoice(LONG_VOICE_NAMES[language]);
  await openApp(user);
  await expect(page.getByText(t('gallery:recent'))).toBeVisible();
  await captureScreen('long-home');

  await page.getByRole('button', { name: paragraph }).click();
  await captureScreen('long-creation-detail');
  await getButton(page, t('back')).click();

  await openTab(page, t, 'Settings');
  await captureScreen('long-settings');

  await openTab(page, t, 'Prompts');
  await getRadio(page, t('prompts:sources.own')).click();
  await getButton(page, t('prompts:openMenu', { title })).waitFor();
  await captureScreen('long-prompts');

  await chat.openList();
  await expect(chat.getRow(title)).toBeVisible();
  await captureScreen('long-chats');

  await chat.getRow(title).click();
  await expect(chat.getButton('chat:reply.regenerate')).toBeVisible();
  await captureScreen('long-chat');
  await getButton(page, t('back')).click();

  await openTab(page, t, 'Home');
  await openVoiceStudio(page, t);
  await page.getByRole('radio', { name: LONG_VOICE_NAMES[language] }).click();
  await captureScreen('long-voice-studio');
});
