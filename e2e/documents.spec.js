import fs from 'node:fs';

import { readSampleDocument } from '../dev/fixtures/sampleDocument';
import { resolveProjectPath } from '../dev/stack/paths';
import { expect, test } from './support/chat';
import { openFeature, pickFile } from './support/documents';

const readFixture = fileName => ({
  fileName,
  content: fs.readFileSync(
    resolveProjectPath(`server/tests/api/documents/fixtures/${fileName}`),
  ),
});

const uploadFile = (page, t, file) =>
  pickFile(page, t('documents:upload.title'), file);

async function uploadAndAsk(page, t, file) {
  await uploadFile(page, t, file);
  await page
    .getByRole('button', {
      name: t('documents:askAbout', { fileName: file.fileName }),
    })
    .click();
}

test.beforeEach(async ({ page, user, openApp, t }) => {
  await openApp(user);
  await openFeature(page, t, 'documents');
});

test('acceptance check 7: the answer about a 3-page PDF cites its text', async ({
  page,
  t,
  chat,
}) => {
  await uploadAndAsk(page, t, readSampleDocument());

  await chat.sendMessage('How much notice in writing ends the agreement?');

  await page.getByRole('button', { name: 'Page 2' }).click();
  await expect(page.getByRole('dialog')).toContainText('Page 2 of 3');
  await expect(page.getByRole('dialog')).toContainText(
    "sixty (60) days' notice",
  );
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(chat.getBalance(48)).toBeVisible();
});

test('answers from a scanned page that the vision provider read', async ({
  page,
  t,
  chat,
}) => {
  await uploadAndAsk(page, t, readFixture('scanned-page.pdf'));

  await chat.sendMessage('Until when are admissions open?');

  await expect(chat.messages).toContainText(
    'Admissions are open until 15 March.',
  );
});

test('deletes a document with a swipe', async ({ page, t, chat, user }) => {
  await uploadFile(page, t, readSampleDocument());

  await chat.swipeRow('Ready');
  await chat.getButton('common:delete').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('Your documents')).toBeHidden();
  expect((await user.request('GET', '/documents')).items).toEqual([]);
});

test.describe('in Urdu', () => {
  test.use({ language: 'ur' });

  test('answers from a Nastaliq PDF', async ({ page, t, chat }) => {
    await uploadAndAsk(page, t, readFixture('nastaliq.pdf'));

    await chat.sendMessage('فیس کتنی ہے؟');

    await expect(chat.messages).toContainText('فیس 2750 روپے ہے');
  });

  test('says that a PDF needs a password', async ({ page, t }) => {
    await uploadFile(page, t, readFixture('user-password.pdf'));

    await expect(page.getByText('پاس ورڈ لگا ہوا ہے')).toBeVisible();
  });

  test('lists the page that could not be read', async ({
    page,
    t,
    providers,
  }) => {
    providers.setBehavior('vision', 'failed');

    await uploadFile(page, t, readFixture('scanned-page.pdf'));

    await expect(page.getByText(/صفحہ .2. پڑھا نہیں جا سکا/)).toBeVisible();
  });
});
