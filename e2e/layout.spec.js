import { expect, test } from './support/fixtures';
import { openTab } from './support/locators';
import { pauseRequests } from './support/requests';
import { countClippedPixels } from './support/textClipping';

test.use({ reducedMotion: 'reduce' });

test.describe('in Urdu', () => {
  test.use({ language: 'ur' });

  for (const [tabName, loadedTextKey] of [
    ['Home', 'plans:badges.free'],
    ['Gallery', 'gallery:empty.titles.all'],
    ['Settings', 'account:history.title'],
  ]) {
    test(`no Nastaliq glyph on ${tabName} leaves its text view`, async ({
      page,
      user,
      openApp,
      t,
    }) => {
      await openApp(user);
      await openTab(page, t, tabName);
      await expect(page.getByText(t(loadedTextKey))).toBeVisible();

      // Polled, because a row that loads between the two captures also changes pixels.
      await expect.poll(() => countClippedPixels(page)).toBe(0);
    });
  }

  test('Nastaliq would be clipped without its padding', async ({
    page,
    user,
    openApp,
    t,
  }) => {
    await openApp(user);
    await expect(page.getByText(t('plans:badges.free'))).toBeVisible();

    await page.addStyleTag({
      content: "[dir='auto'] { margin: 0 !important; padding: 0 !important; }",
    });

    expect(await countClippedPixels(page)).toBeGreaterThan(0);
  });

  test('the first tab is on the right', async ({ page, user, openApp }) => {
    await openApp(user);

    const firstTab = await page.getByRole('tab').first().boundingBox();
    const lastTab = await page.getByRole('tab').last().boundingBox();

    expect(firstTab.x).toBeGreaterThan(lastTab.x);
  });
});

for (const [reducedMotion, isPulseExpected] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`a skeleton follows the motion preference "${reducedMotion}"`, async ({
    page,
    user,
    openApp,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await pauseRequests(page, '**/api/account');
    await openApp(user);
    const skeleton = page.getByRole('progressbar').first();
    await expect(skeleton).not.toHaveCSS('animation-name', 'none');

    const isPulsing = await skeleton.evaluate(element =>
      element
        .getAnimations()
        .some(({ effect }) => effect.getTiming().iterations === Infinity),
    );

    expect(isPulsing).toBe(isPulseExpected);
  });
}
