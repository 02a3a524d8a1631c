import builtInPrompts from '../../server/data/prompts.json';
import { expect, test } from '../support/fixtures';
import { getButton, getRadio, openTab } from '../support/locators';

test('Prompt Library', async ({
  page,
  user,
  openApp,
  device,
  language,
  t,
  captureScreen,
}) => {
  const { title, body } = builtInPrompts.find(
    prompt => prompt.language === language,
  );
  const heldRoutes = [];
  await page.route('**/api/prompts?builtIn=true', route =>
    heldRoutes.push(route),
  );
  await openApp(user);
  await openTab(page, t, 'Prompts');
  await captureScreen('prompts-loading');

  await Promise.all(heldRoutes.map(route => route.abort()));
  await expect(page.getByText(t('prompts:loadFailed'))).toBeVisible();
  await captureScreen('prompts-error');

  await page.unrouteAll();
  await getButton(page, t('common:retry')).click();
  await expect(page.getByText(title).first()).toBeVisible();
  await captureScreen('prompts-library');

  await getButton(page, t('prompts:usePrompt', { title })).click();
  await page
    .getByRole('textbox')
    .first()
    .fill({ en: 'my manager', ur: 'بیماری' }[language]);
  await captureScreen('prompts-variables');
  await getButton(page.getByRole('dialog'), t('common:close')).click();

  await page
    .getByRole('searchbox')
    .fill({ en: 'application', ur: 'درخواست' }[language]);
  await captureScreen('prompts-search');
  await page.getByRole('searchbox').fill('zzzz');
  await captureScreen('prompts-no-matches');
  await page.getByRole('searchbox').clear();

  await getRadio(page, t('prompts:sources.own')).click();
  await captureScreen('prompts-empty');

  await getButton(page, t('prompts:empty.action')).click();
  await getButton(page, t('common:save')).click();
  await captureScreen('prompt-editor-invalid');
  await page.getByRole('textbox').first().fill(title);
  await page.getByRole('textbox').last().fill(body);
  await captureScreen('prompt-editor');

  await device.updateControls({ isOffline: true });
  await captureScreen('prompt-editor-offline');
  await device.updateControls({ isOffline: false });

  await getButton(page, t('common:save')).click();
  await getButton(page, t('prompts:openMenu', { title })).waitFor();
  await device.updateControls({ isOffline: true });
  await captureScreen('prompts-offline');
  await device.updateControls({ isOffline: false });

  await getButton(page, t('prompts:openMenu', { title })).click();
  await captureScreen('prompts-own-menu');
});
