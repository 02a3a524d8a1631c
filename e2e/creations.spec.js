import { expect, test } from './support/fixtures';
import { getButton, getRadio, openTab } from './support/locators';
import {
  fillStudioPrompt,
  generateImages,
  getGenerateImagesButton,
  getGenerateVideoButton,
} from './support/studio';

const PROMPT = 'A lake in Hunza';

const getImageTiles = page => getButton(page, `Image · ${PROMPT}`);
const getBalance = async user => (await user.getAccount()).creditBalance;

async function waitForThumbnail(tile) {
  await expect
    .poll(() => tile.locator('img').evaluate(image => image.naturalWidth))
    .toBeGreaterThan(0);
}

test('acceptance check 3: four generated images appear in the Gallery for 20 credits', async ({
  page,
  user,
  openApp,
  t,
}) => {
  await openApp(user);
  await fillStudioPrompt(page, t, 'image', PROMPT);

  await generateImages(page, t, 4);

  await expect(getButton(page, '30 credits')).toBeVisible();
  await getButton(page, t('common:back')).click();
  await openTab(page, t, 'Gallery');
  await expect(getImageTiles(page)).toHaveCount(4);
  expect(await getBalance(user)).toBe(30);
});

test('acceptance check 4: Video opens the upgrade sheet on Free', async ({
  page,
  user,
  openApp,
  t,
}) => {
  await openApp(user);

  await getButton(page, t('home:tiles.video')).click();

  await expect(page.getByRole('dialog')).toContainText(
    'Make videos with All-in-One',
  );
  expect(await getBalance(user)).toBe(50);
});

test('acceptance check 9: a reported image is hidden and cannot be reported again', async ({
  page,
  user,
  openApp,
  database,
  t,
}) => {
  const [image] = await user.createCreations({ kind: 'image', prompt: PROMPT });
  await openApp(user);
  await openTab(page, t, 'Gallery');
  await getImageTiles(page).click();

  await getButton(page, t('common:report')).click();
  await getRadio(page, t('reports:reasons.wrong')).click();
  await getButton(page, t('reports:submit')).click();

  await expect(page.getByText(t('gallery:empty.titles.all'))).toBeVisible();
  const { rows } = await database.query(
    'SELECT status FROM reports WHERE target_id = $1',
    [image.id],
  );
  expect(rows).toEqual([{ status: 'open' }]);
  const secondReport = {
    targetType: 'creation',
    targetId: image.id,
    reason: 'other',
  };
  await expect(user.request('POST', '/reports', secondReport)).rejects.toThrow(
    'duplicate_report',
  );
});

test('acceptance check 10: offline, Generate is disabled and thumbnails load from the cache', async ({
  page,
  user,
  openApp,
  device,
  t,
}) => {
  const [image] = await user.createCreations({ kind: 'image', prompt: PROMPT });
  await openApp(user);
  await waitForThumbnail(getImageTiles(page));
  await page.waitForFunction(
    id => localStorage['persist:api']?.includes(id),
    image.id,
  );

  await device.updateControls({ isOffline: true });
  await page.reload();

  await fillStudioPrompt(page, t, 'image', PROMPT);
  await expect(getGenerateImagesButton(page, t, 1)).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveText(t('common:offline'));
  await getButton(page, t('common:back')).click();
  await openTab(page, t, 'Gallery');
  await waitForThumbnail(getImageTiles(page));
});

test('zooms an image on a double tap', async ({ page, user, openApp }) => {
  await user.createCreations({ kind: 'image', prompt: PROMPT });
  await openApp(user);
  await getImageTiles(page).click();
  const frame = page.getByRole('img', { name: PROMPT });

  await frame.dblclick();

  const getImageWidth = async () =>
    (await frame.locator('img').last().boundingBox()).width;
  await expect
    .poll(getImageWidth)
    .toBeGreaterThan(2 * page.viewportSize().width);
});

test.describe('on All-in-One', () => {
  test.use({ plan: 'allinone' });

  test('acceptance check 5: a failed video is refunded', async ({
    page,
    user,
    openApp,
    providers,
    t,
  }) => {
    providers.setBehavior('video', 'paused');
    await openApp(user);
    await fillStudioPrompt(page, t, 'video', PROMPT);
    await getGenerateVideoButton(page, t).click();
    await expect(getButton(page, '1,960 credits')).toBeVisible();

    providers.setBehavior('video', 'failed');

    await expect(
      page.getByText(t('studio:refunded', { count: 40 })),
    ).toBeVisible();
    await expect(getButton(page, '2,000 credits')).toBeVisible();
    const { items } = await user.request('GET', '/creations');
    expect(items).toMatchObject([{ status: 'failed' }]);
  });

  test('plays a video that finished after the user left the studio', async ({
    page,
    user,
    openApp,
    providers,
    t,
  }) => {
    providers.setBehavior('video', 'paused');
    await openApp(user);
    await fillStudioPrompt(page, t, 'video', PROMPT);
    await getGenerateVideoButton(page, t).click();
    await getButton(page, t('studio:video.backToHome')).click();
    providers.setBehavior('video', 'normal');

    await page.getByRole('button', { name: t('studio:notice.ready') }).click();
    await getButton(page, t('voice:player.play')).click();

    await expect
      .poll(() => page.locator('video').evaluate(video => video.currentTime))
      .toBeGreaterThan(0);
  });
});
