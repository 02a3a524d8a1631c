import { CONVERSATIONS } from '../../dev/providers/content/conversations';
import { expect, test as baseTest } from './fixtures';
import { getButton, openTab } from './locators';

export { CONVERSATIONS, expect };

const SWIPE_DISTANCE = 120;

/** Adds `chat`, the locators and steps of the Chat and Chat list screens. */
export const test = baseTest.extend({
  chat: ({ page, t, language }, provide) => {
    const getButtonByKey = key => getButton(page, t(key));
    const getRow = title => page.getByRole('button', { name: title });
    const openList = () => openTab(page, t, 'Chats');

    return provide({
      getButton: getButtonByKey,
      getRow,
      openList,
      input: page.getByRole('textbox'),
      messages: page.getByTestId('message-list'),
      getBalance: count =>
        page.getByRole('button', { name: t('common:credits', { count }) }),

      async openChat(title) {
        await openList();
        await getRow(title).click();
      },

      async openNewChat() {
        await openList();
        await getButtonByKey('chat:newChat').click();
      },

      async sendMessage(text) {
        await page.getByRole('textbox').fill(text);
        await getButtonByKey('chat:composer.send').click();
      },

      async openMenu(locator) {
        await locator.hover();
        await page.mouse.down();
        await page.getByRole('menu').waitFor();
        await page.mouse.up();
      },

      chooseMenuItem: key =>
        page.getByRole('menuitem', { name: t(key) }).click(),

      async swipeRow(title) {
        const { x, y, width, height } = await getRow(title).boundingBox();
        const offset = language === 'ur' ? SWIPE_DISTANCE : -SWIPE_DISTANCE;
        await page.mouse.move(x + width / 2, y + height / 2);
        await page.mouse.down();
        await page.mouse.move(x + width / 2 + offset, y + height / 2, {
          steps: 12,
        });
        await page.mouse.up();
      },
    });
  },
});
