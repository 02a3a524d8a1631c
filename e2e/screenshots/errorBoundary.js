import { expect, test } from '../support/fixtures';
import { openTab } from '../support/locators';

test('error boundary', async ({ page, user, openApp, t, captureScreen }) => {
  await openApp(user);
  await expect(page.getByText(t('plans:badges.free'))).toBeVisible();
  // React logs the rendering error, and a console error fails the test.
  await page.evaluate(() => {
    console.error = () => {};
  });
  await page.route('**/api/prompts?builtIn=true', route =>
    route.fulfill({ json: { items: [null] } }),
  );

  await openTab(page, t, 'Prompts');
  await expect(page.getByText(t('crash.title')).first()).toBeVisible();
  await captureScreen('error-boundary');
});
