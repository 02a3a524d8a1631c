import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/locators';

test('opens Chat with a filled-in prompt', async ({
  page,
  user,
  openApp,
  t,
}) => {
  await openApp(user);
  await openTab(page, t, 'Prompts');
  await getButton(page, 'Use Leave request').click();

  await page.getByLabel('Person').fill('my manager');
  await page.getByLabel('Days').fill('three days');
  await page.getByLabel('Reason').fill('a wedding');
  await getButton(page, t('prompts:useIn.chat')).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('textbox')).toHaveValue(
    'Write a polite email to my manager asking for three days off because of a wedding.',
  );
});

test('stores a new prompt on the server', async ({
  page,
  user,
  openApp,
  t,
}) => {
  await openApp(user);
  await openTab(page, t, 'Prompts');
  await getButton(page, t('prompts:newPrompt')).click();

  await page
    .getByRole('textbox', { name: t('prompts:editor.title') })
    .fill('Eid');
  await page
    .getByRole('textbox', { name: t('prompts:editor.body') })
    .fill('[نام] کو عید مبارک');
  await getButton(page, t('common:save')).click();

  await expect(getButton(page, 'Use Eid')).toBeVisible();
  const { items } = await user.request('GET', '/prompts?builtIn=false');
  expect(items).toMatchObject([{ title: 'Eid', language: 'ur' }]);
});
