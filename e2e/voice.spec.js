import { CONVERSATIONS } from '../dev/providers/content/conversations';
import { renderSpeech } from '../dev/providers/content/speech';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openCloneForm, openVoiceChat, uploadSample } from './support/voice';

const SPOKEN_TURN = CONVERSATIONS.lahore.ur;
const HOLD_DURATION_MS = 3000;

test.describe('Voice Chat', () => {
  test.use({ language: 'ur' });

  test('completes a spoken turn through the microphone', async ({
    page,
    user,
    openApp,
    t,
  }) => {
    await openApp(user);
    await openVoiceChat(page, t);
    await getButton(page, t('voice:chat.transcript')).click();
    const talkButton = getButton(page, t('voice:chat.holdToTalk'));

    await talkButton.click({ delay: HOLD_DURATION_MS });

    await expect(
      page.getByText(t('voice:chat.statuses.speaking')),
    ).toBeVisible();
    await expect(page.getByText(SPOKEN_TURN.reply).last()).toBeVisible();
    await expect(talkButton).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();
    expect((await user.getAccount()).creditBalance).toBe(49);
  });

  test('hands-free answers after a pause and listens again', async ({
    page,
    user,
    openApp,
    t,
  }) => {
    await openApp(user);
    await openVoiceChat(page, t);

    await page.getByRole('radio', { name: t('voice:chat.handsFree') }).click();

    await expect(
      page.getByText(t('voice:chat.statuses.speaking')),
    ).toBeVisible();
    await expect(
      page.getByText(t('voice:chat.statuses.listening')),
    ).toBeVisible();
  });
});

test('dictation fills the composer without a charge', async ({
  page,
  user,
  openApp,
  t,
}) => {
  await openApp(user);
  await getButton(page, t('home:askAnything')).click();
  await getButton(page, t('chat:composer.dictate')).click();
  await expect(page.getByRole('timer')).toHaveText(/0:0[3-9]/);

  await getButton(page, t('voice:dictation.finish')).click();

  await expect(page.getByRole('textbox')).toHaveValue(SPOKEN_TURN.question);
  expect((await user.getAccount()).creditBalance).toBe(50);
});

test.describe('cloning', () => {
  test.use({ plan: 'allinone' });

  const getSaveButton = (page, t) =>
    page.getByRole('button', { name: t('voice:clone.save') });

  test.beforeEach(async ({ page, user, openApp, t }) => {
    await openApp(user);
    await openCloneForm(page, t);
    await page.getByLabel(t('voice:voices.name')).fill('Story voice');
  });

  test('acceptance check 6: a clone needs consent and is then usable for speech', async ({
    page,
    user,
    t,
  }) => {
    test.slow();
    await getButton(page, t('voice:clone.record')).click();
    await expect(page.getByRole('timer')).toHaveText(/0:(4[5-9]|5\d)/, {
      timeout: 70_000,
    });
    await getButton(page, t('stop')).click();
    await expect(
      page.getByText(t('voice:clone.requirements.consent')),
    ).toBeVisible();
    await expect(getSaveButton(page, t)).toBeDisabled();

    await page.getByRole('checkbox').click();
    await getSaveButton(page, t).click();

    await expect(
      page.getByRole('radio', { name: 'Story voice' }),
    ).toBeChecked();
    await page.getByRole('textbox').fill('Welcome to our shop.');
    await page
      .getByRole('button', { name: t('voice:studio.generate') })
      .click();
    await getButton(page, t('voice:player.play')).click();
    await expect(getButton(page, t('voice:player.pause'))).toBeVisible();
    expect((await user.request('GET', '/creations')).items).toMatchObject([
      { kind: 'audio', status: 'done', voiceName: 'Story voice' },
    ]);
    expect((await user.getAccount()).creditBalance).toBe(2000 - 50 - 1);
  });

  const REFUSED_SAMPLES = [
    ['a 29 s sample', () => renderSpeech(29), /at least 30 seconds/],
    ['a 121 s sample', () => renderSpeech(121), /limit is 120 seconds/],
    [
      'silence',
      () => renderSpeech(0, { trailingSilenceSeconds: 40 }),
      /didn't hear any speech/,
    ],
    ['a text file', () => Buffer.from('Not audio'), /isn't supported/],
  ];

  for (const [description, createBuffer, expectedText] of REFUSED_SAMPLES) {
    test(`refuses ${description} with its cause and no charge`, async ({
      page,
      user,
      t,
    }) => {
      await uploadSample(page, t, createBuffer());
      await page.getByRole('checkbox').click();

      await getSaveButton(page, t).click();

      await expect(page.getByRole('alert')).toHaveText(expectedText);
      expect((await user.getAccount()).creditBalance).toBe(2000);
    });
  }
});
