import { seedContent } from '../../dev/accounts/seedContent';
import { expect, test } from '../support/chat';

test('chat list without chats', async ({
  page,
  user,
  openApp,
  chat,
  t,
  captureScreen,
}) => {
  const listRoute = new Promise(resolve =>
    page.route('**/api/conversations', resolve, { times: 1 }),
  );
  await openApp(user);
  await chat.openList();
  await expect(
    page.getByRole('progressbar', { name: t('common:loading') }),
  ).toBeVisible();
  await captureScreen('chats-loading');

  await (await listRoute).abort();
  await expect(chat.getButton('common:retry')).toBeVisible();
  await captureScreen('chats-error');

  await chat.getButton('common:retry').click();
  await expect(page.getByText(t('chats:empty.title'))).toBeVisible();
  await captureScreen('chats-empty');
});

test('chat list with chats', async ({
  page,
  user,
  openApp,
  device,
  chat,
  captureScreen,
}) => {
  await seedContent(user, capability =>
    ['chat', 'vision'].includes(capability),
  );
  await openApp(user);
  await chat.openList();
  await chat.swipeRow('leave');
  await captureScreen('chats-filled');

  await chat.getButton('common:delete').click();
  await captureScreen('chats-delete');

  await chat.getButton('common:cancel').click();
  await chat.openMenu(chat.getRow('budget'));
  await captureScreen('chats-menu');

  await chat.chooseMenuItem('common:rename');
  await captureScreen('chats-rename');

  await chat.getButton('common:cancel').click();
  await page.getByRole('searchbox').fill('invoice');
  await expect(chat.getRow('budget')).toBeHidden();
  await captureScreen('chats-no-matches');

  await page.getByRole('searchbox').clear();
  await device.updateControls({ isOffline: true });
  await expect(chat.getRow('budget')).toBeVisible();
  await captureScreen('chats-offline');
});
