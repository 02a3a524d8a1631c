import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { openCloneForm, openVoiceStudio, uploadSample } from '../support/voice';

const SAMPLE_TEXTS = {
  en: {
    voiceName: 'My voice',
    speech:
      'Welcome to our shop. Fresh chai is served from seven, and the first cup is on us.',
  },
  ur: {
    voiceName: 'میری آواز',
    speech:
      'ہماری دکان میں خوش آمدید۔ صبح سات بجے سے تازہ چائے ملتی ہے، اور پہلا کپ ہماری طرف سے۔',
  },
};

test.use({ plan: 'allinone' });

test('voice studio', async ({
  page,
  user,
  openApp,
  t,
  language,
  providers,
  device,
  captureScreen,
}) => {
  const { voiceName, speech } = SAMPLE_TEXTS[language];
  const generateButton = page.getByRole('button', {
    name: t('voice:studio.generate'),
  });
  await user.cloneVoice(voiceName);
  await openApp(user);
  await openVoiceStudio(page, t);
  await expect(page.getByRole('radio', { name: voiceName })).toBeVisible();
  await captureScreen('voice-studio-empty');

  providers.setBehavior('speech', 'paused');
  await page.getByRole('textbox').fill(speech);
  await generateButton.click();
  await expect(page.getByText(t('voice:studio.running'))).toBeVisible();
  await captureScreen('voice-studio-running');

  providers.setBehavior('speech', 'normal');
  await page.getByRole('slider').click();
  await getButton(page, t('voice:player.pause')).click();
  await captureScreen('voice-studio-result');

  providers.setBehavior('speech', 'failed');
  await generateButton.click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen('voice-studio-failed');

  await device.updateControls({ isOffline: true });
  await expect(generateButton).toBeDisabled();
  await captureScreen('voice-studio-offline');

  await getButton(page, t('voice:voices.options', { name: voiceName })).click();
  await page.getByRole('menuitem', { name: t('delete') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('voice-studio-delete');
});

test('voice list', async ({ page, user, openApp, t, captureScreen }) => {
  const pendingRoutes = [];
  await page.route('**/api/voices*', route => pendingRoutes.push(route));
  await openApp(user);
  await openVoiceStudio(page, t);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('voice-studio-loading');

  await Promise.all(pendingRoutes.map(route => route.abort()));
  await expect(getButton(page, t('retry'))).toBeVisible();
  await captureScreen('voice-studio-error');
});

test('clone a voice', async ({
  page,
  user,
  openApp,
  t,
  language,
  providers,
  device,
  captureScreen,
}) => {
  test.slow();
  await openApp(user);
  await openCloneForm(page, t);
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen('clone-empty');

  await page
    .getByLabel(t('voice:voices.name'))
    .fill(SAMPLE_TEXTS[language].voiceName);
  await getButton(page, t('voice:clone.record')).click();
  await expect(page.getByRole('timer')).toHaveText(/0:3[4-9]/, {
    timeout: 60_000,
  });
  await captureScreen('clone-recording');

  await getButton(page, t('stop')).click();
  await page.getByRole('checkbox').click();
  await captureScreen('clone-recorded');

  providers.setBehavior('cloning', 'paused');
  await uploadSample(page, t);
  await page.getByRole('button', { name: t('voice:clone.save') }).click();
  await expect(page.getByText(t('voice:clone.learning'))).toBeVisible();
  await captureScreen('clone-saving');

  providers.setBehavior('cloning', 'failed');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('clone-error');

  await device.updateControls({
    isOffline: true,
    deniedPermissions: ['microphone'],
  });
  await getButton(page, t('voice:clone.record')).click();
  await expect(getButton(page, t('openSettings'))).toBeVisible();
  await captureScreen('clone-denied');
});
