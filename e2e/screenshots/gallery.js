import { expect, test } from '../support/fixtures';
import { getButton, openTab } from '../support/locators';
import { pauseRequests } from '../support/requests';

test.use({ plan: 'allinone' });

test('Gallery without creations', async ({
  page,
  user,
  openApp,
  t,
  captureScreen,
}) => {
  const heldRoutes = [];
  await page.route('**/api/creations', route => heldRoutes.push(route));
  await openApp(user);
  await openTab(page, t, 'Gallery');
  await expect(
    page.getByRole('progressbar', { name: t('common:loading') }),
  ).toBeVisible();
  await captureScreen('gallery-loading');

  await Promise.all(heldRoutes.map(route => route.abort()));
  await expect(page.getByText(t('gallery:loadFailed'))).toBeVisible();
  await captureScreen('gallery-error');

  await page.unrouteAll();
  await getButton(page, t('common:retry')).click();
  await expect(page.getByText(t('gallery:empty.titles.all'))).toBeVisible();
  await captureScreen('gallery-empty');
});

test('Gallery with creations', async ({
  page,
  user,
  openApp,
  providers,
  device,
  t,
  captureScreen,
}) => {
  const getPrompt = scene => t(`studio:ideas.${scene}.prompt`);
  const openDetail = scene =>
    page.getByRole('button', { name: getPrompt(scene) }).click();
  const goBack = () => getButton(page, t('common:back')).click();
  await user.createCreations({
    kind: 'image',
    prompt: getPrompt('skylineDusk'),
  });
  await user.createCreations({ kind: 'audio', prompt: getPrompt('chaiCup') });
  await user.createCreations({
    kind: 'video',
    prompt: getPrompt('desertDunes'),
  });
  await user.createCreations({ kind: 'image' });
  await openApp(user);
  await expect(page.getByText(t('gallery:recent'))).toBeVisible();
  await captureScreen('home-recent');

  providers.setBehavior('image', 'failed');
  await user.createCreations({ kind: 'image', prompt: getPrompt('truckArt') });
  providers.setBehavior('image', 'paused');
  await user.startCreations({ kind: 'image' });
  await openTab(page, t, 'Gallery');
  await expect(page.getByText(t('gallery:statuses.failed'))).toBeVisible();
  await captureScreen('gallery-filled');

  await device.updateControls({ isOffline: true });
  await captureScreen('gallery-offline');
  await device.updateControls({
    isOffline: false,
    deniedPermissions: ['photoLibrary'],
  });

  const scenesByState = {
    video: 'desertDunes',
    audio: 'chaiCup',
    failed: 'truckArt',
  };
  for (const [state, scene] of Object.entries(scenesByState)) {
    await openDetail(scene);
    await captureScreen(`creation-detail-${state}`);
    await goBack();
  }

  await openDetail('skylineDusk');
  await captureScreen('creation-detail-image');

  await device.updateControls({ isOffline: true });
  await captureScreen('creation-detail-offline');
  await device.updateControls({ isOffline: false });

  await getButton(page, t('common:delete')).click();
  await captureScreen('creation-detail-deletion');
  await getButton(page, t('common:cancel')).click();

  await getButton(page, t('common:save')).click();
  await expect(getButton(page, t('common:openSettings'))).toBeVisible();
  await captureScreen('creation-detail-permission-denied');
});

test('creation that is not cached', async ({
  page,
  user,
  openApp,
  t,
  captureScreen,
}) => {
  const [creation] = await user.createCreations({ kind: 'image' });
  const failRequests = await pauseRequests(page, '**/api/creations/*');
  await openApp(user);
  await page.evaluate(async creationId => {
    const { showNotification, pressNotification } = window.previewDevice;
    await showNotification({ id: creationId, data: { creationId } });
    pressNotification(creationId);
  }, creation.id);
  await expect(getButton(page, t('common:back'))).toBeVisible();
  await captureScreen('creation-detail-loading');

  await failRequests();
  await expect(page.getByText(t('gallery:detailLoadFailed'))).toBeVisible();
  await captureScreen('creation-detail-error');
});
