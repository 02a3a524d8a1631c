import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

test("the control panel's offline switch reaches the app", async ({
  page,
  user,
  openApp,
  t,
}) => {
  await openApp(user);
  await page.goto('/');

  await getButton(page, 'Offline').click();

  await expect(
    page.frameLocator('iframe').getByText(t('offline')),
  ).toBeVisible();
});

test("the control panel's text size scales the app's text", async ({
  page,
  user,
  openApp,
  t,
}) => {
  await openApp(user);
  await page.goto('/');

  await getButton(page, '200%').click();

  await expect(
    page.frameLocator('iframe').getByText(t('home:askAnything')),
  ).toHaveCSS('font-size', '32px');
});
