import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/locators';

const CHAT_COUNT = 30;

test('a list mounts no further rows while another screen covers it', async ({
  page,
  user,
  openApp,
  t,
}) => {
  for (let index = 0; index < CHAT_COUNT; index++) {
    await user.sendMessage('Hello');
  }
  await openApp(user);
  await openTab(page, t, 'Chats');
  const deleteActions = page
    .getByTestId('conversation-list')
    .getByText(t('common:delete'));
  await expect(deleteActions.first()).toBeAttached();

  await getButton(page, t('chat:newChat')).click();
  await page.getByRole('textbox').click();

  expect(await deleteActions.count()).toBeLessThan(CHAT_COUNT);
});
