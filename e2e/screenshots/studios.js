import { expect, test } from '../support/fixtures';
import { getButton, getRadio } from '../support/locators';
import { pauseRequests } from '../support/requests';
import {
  fillStudioPrompt,
  generateImages,
  getGenerateVideoButton,
} from '../support/studio';

const LAKE_PROMPTS = {
  en: 'A turquoise lake in Hunza, snowy peaks, poplar trees and a small red boat',
  ur: 'ہنزہ کی فیروزی جھیل، برف پوش چوٹیاں، سفیدے کے درخت اور ایک چھوٹی سرخ کشتی',
};

test('Image Studio', async ({
  page,
  user,
  openApp,
  providers,
  device,
  language,
  t,
  captureScreen,
}) => {
  const generateAgainButton = page.getByRole('button', {
    name: t('studio:generateAgain'),
  });
  await openApp(user);
  await fillStudioPrompt(page, t, 'image', LAKE_PROMPTS[language]);
  await getRadio(page, '4').click();
  await captureScreen('image-studio-form');

  await device.updateControls({ isOffline: true });
  await captureScreen('image-studio-offline');
  await device.updateControls({ isOffline: false });

  providers.setBehavior('image', 'paused');
  await generateImages(page, t, 4);
  await expect(
    page.getByRole('progressbar', { name: t('gallery:statuses.running') }),
  ).toBeVisible();
  await captureScreen('image-studio-running');

  providers.setBehavior('image', 'normal');
  await expect(generateAgainButton).toBeVisible();
  await captureScreen('image-studio-results');

  await getButton(page, t('common:report')).click();
  await getRadio(page, t('reports:reasons.wrong')).click();
  await captureScreen('report-sheet');
  await getButton(page, t('common:cancel')).click();

  providers.setBehavior('image', 'failed', { count: 2 });
  await generateAgainButton.click();
  await expect(
    page.getByText(t('studio:refunded', { count: 10 })),
  ).toBeVisible();
  await expect(generateAgainButton).toBeVisible();
  await captureScreen('image-studio-partly-failed');

  providers.setBehavior('image', 'blocked');
  await generateAgainButton.click();
  await expect(page.getByText(t('studio:blocked.description'))).toBeVisible();
  await captureScreen('image-studio-blocked');
});

test('Image Studio without a catalog', async ({
  page,
  user,
  openApp,
  t,
  captureScreen,
}) => {
  const failRequests = await pauseRequests(page, '**/api/catalog');
  await openApp(user);
  await getButton(page, t('home:tiles.image')).click();
  await captureScreen('image-studio-loading');

  await failRequests();
  await expect(page.getByText(t('common:screenLoadFailed'))).toBeVisible();
  await captureScreen('image-studio-error');
});

test('Image Studio without a provider', async ({
  page,
  user,
  openApp,
  t,
  captureScreen,
}) => {
  const catalog = await user.request('GET', '/catalog');
  catalog.capabilities.image = false;
  await page.route('**/api/catalog', route => route.fulfill({ json: catalog }));
  await openApp(user);
  await getButton(page, t('home:tiles.image')).click();
  await expect(page.getByText(t('common:unavailable.title'))).toBeVisible();
  await captureScreen('image-studio-unavailable');
});

test.describe('on All-in-One', () => {
  test.use({ plan: 'allinone' });

  test('Video Studio', async ({
    page,
    user,
    openApp,
    providers,
    device,
    t,
    captureScreen,
  }) => {
    await Promise.all(
      ['skylineDusk', 'truckArt'].map(scene =>
        user.createCreations({
          kind: 'video',
          prompt: t(`studio:ideas.${scene}.title`),
        }),
      ),
    );
    await openApp(user);
    await fillStudioPrompt(
      page,
      t,
      'video',
      t('studio:ideas.desertDunes.prompt'),
    );
    await captureScreen('video-studio-form');

    await device.updateControls({ isOffline: true });
    await captureScreen('video-studio-offline');
    await device.updateControls({ isOffline: false });

    providers.setBehavior('video', 'paused');
    await page.route('**/api/creations/*', route => route.abort());
    await getGenerateVideoButton(page, t).click();
    await expect(page.getByText(t('studio:video.queued.title'))).toBeVisible();
    await captureScreen('video-studio-queued');

    await page.unrouteAll();
    await expect(page.getByText(t('studio:video.running.title'))).toBeVisible();
    await captureScreen('video-studio-running');

    providers.setBehavior('video', 'normal');
    await getButton(page, t('voice:player.play')).waitFor();
    await captureScreen('video-studio-result');

    providers.setBehavior('video', 'failed');
    await page.getByRole('button', { name: t('studio:generateAgain') }).click();
    await expect(page.getByText(t('studio:failed.description'))).toBeVisible();
    await captureScreen('video-studio-failed');

    providers.setBehavior('video', 'paused');
    await page.getByRole('button', { name: t('common:retry') }).click();
    await getButton(page, t('studio:video.backToHome')).click();
    providers.setBehavior('video', 'normal');
    await page
      .getByRole('button', { name: t('studio:notice.ready') })
      .waitFor();
    await captureScreen('video-ready-notice');
  });
});
