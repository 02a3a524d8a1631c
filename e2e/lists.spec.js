import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/locators';

const CHAT_COUNT = 30;
const THREE_PAGE_CHAT_COUNT = 75;
const SCROLL_DISTANCE = 10_000;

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

test('a refetch updates the page in view and keeps the scroll position', async ({
  page,
  createUser,
  openApp,
  t,
}) => {
  const user = await createUser({ plan: 'business' });
  const chatPaths = [];
  for (let number = 1; number <= THREE_PAGE_CHAT_COUNT; number++) {
    const { conversationId } = await user.sendMessage('Hello');
    chatPaths.push(`/conversations/${conversationId}`);
  }
  await user.request('PATCH', chatPaths[0], { title: 'Oldest chat' });
  await openApp(user);
  await openTab(page, t, 'Chats');
  await page.getByTestId('conversation-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_DISTANCE);
    await expect(page.getByText('Oldest chat')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  await user.request('PATCH', chatPaths[0], { title: 'Renamed chat' });
  await user.request('DELETE', chatPaths.at(-1));

  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );

  await expect(page.getByText('Renamed chat')).toBeInViewport();
});
