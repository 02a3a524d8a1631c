import { CONVERSATIONS, expect, test } from './support/chat';

const { budget, freelancing, hunza } = CONVERSATIONS;
const SHORT_VIEWPORT = { width: 360, height: 420 };

const getDistanceToEnd = chat =>
  chat.messages.evaluate(
    list => list.scrollHeight - list.clientHeight - list.scrollTop,
  );

async function scrollToTop(page, chat) {
  await chat.messages.hover();
  await page.mouse.wheel(0, -100_000);
}

test.describe('in Urdu', () => {
  test.use({ language: 'ur' });

  test('acceptance check 2: an Urdu question streams an Urdu reply right-to-left, and the balance is 49', async ({
    user,
    openApp,
    providers,
    chat,
  }) => {
    providers.setBehavior('chat', 'paused');
    await openApp(user);
    await chat.openNewChat();
    await expect(chat.getBalance(50)).toBeVisible();

    await chat.sendMessage(freelancing.ur.question);

    const firstParagraph = chat.messages.getByText('اچھا خیال ہے');
    const lastParagraph = chat.messages.getByText('زیادہ دلچسپی');
    await expect(firstParagraph).toHaveCSS('direction', 'rtl');
    await expect(firstParagraph).toHaveCSS('font-family', /Nastaliq/);
    await expect(lastParagraph).toBeHidden();

    providers.setBehavior('chat', 'normal');

    await expect(lastParagraph).toBeVisible();
    await expect(chat.getBalance(49)).toBeVisible();
    expect(await user.getAccount()).toMatchObject({ creditBalance: 49 });
  });
});

test('a failed reply is refunded, and Retry replaces it', async ({
  user,
  openApp,
  providers,
  chat,
}) => {
  providers.setBehavior('chat', 'failed');
  await openApp(user);
  await chat.openNewChat();
  await chat.sendMessage(hunza.en.question);
  await expect(chat.getButton('common:retry')).toBeVisible();
  await expect(chat.getBalance(50)).toBeVisible();
  providers.setBehavior('chat', 'normal');

  await chat.getButton('common:retry').click();

  await expect(chat.messages.getByText('sunrise at Duikar')).toBeVisible();
  await expect(chat.getButton('common:retry')).toBeHidden();
});

test('Stop keeps the text that has arrived', async ({
  user,
  openApp,
  providers,
  chat,
  t,
}) => {
  providers.setBehavior('chat', 'paused');
  await openApp(user);
  await chat.openNewChat();
  await chat.sendMessage(hunza.en.question);
  await expect(chat.messages.getByText('Baltit Fort')).toBeVisible();

  await chat.getButton('common:stop').click();

  await expect(chat.messages.getByText(t('chat:reply.stopped'))).toBeVisible();
  await expect(chat.messages.getByText('Baltit Fort')).toBeVisible();
});

test('editing the last message replaces it and its reply', async ({
  user,
  openApp,
  chat,
}) => {
  const { conversationId } = await user.sendMessage(hunza.en.question);
  await openApp(user);
  await chat.openChat('Hunza');

  await chat.openMenu(chat.messages.getByText(hunza.en.question));
  await chat.chooseMenuItem('common:edit');
  await chat.sendMessage(budget.en.question);

  await expect(chat.messages.getByText('end of the month')).toBeVisible();
  await expect(chat.getButton('chat:reply.regenerate')).toBeVisible();
  await expect(chat.messages).not.toContainText('Hunza');
  const { items } = await user.request(
    'GET',
    `/conversations/${conversationId}/messages`,
  );
  expect(items.map(({ text }) => text)).toEqual([
    budget.en.reply,
    budget.en.question,
  ]);
});

test.describe('scrolling', () => {
  test.use({ viewport: SHORT_VIEWPORT });

  test('follows a reply as it grows', async ({ user, openApp, chat }) => {
    await openApp(user);
    await chat.openNewChat();

    await chat.sendMessage(budget.en.question);

    await expect(chat.getButton('chat:reply.regenerate')).toBeInViewport();
  });

  test('stays where the user scrolled until they jump to the latest message', async ({
    page,
    user,
    openApp,
    providers,
    chat,
  }) => {
    providers.setBehavior('chat', 'paused');
    await openApp(user);
    await chat.openNewChat();
    await chat.sendMessage(budget.en.question);
    const question = chat.messages.getByText(budget.en.question);
    await expect(chat.messages.getByText('Rs 18,000')).toBeInViewport();
    await scrollToTop(page, chat);
    await expect(question).toBeInViewport({ ratio: 1 });

    providers.setBehavior('chat', 'normal');

    await expect(chat.getButton('chat:reply.regenerate')).toBeAttached();
    await expect(chat.getButton('chat:jumpToLatest')).toBeVisible();
    await expect(question).toBeInViewport({ ratio: 1 });

    await chat.getButton('chat:jumpToLatest').click();

    await expect.poll(() => getDistanceToEnd(chat)).toBeLessThan(2);
  });

  test('loads older messages without moving the visible text', async ({
    page,
    user,
    openApp,
    chat,
    t,
  }) => {
    const { conversationId } = await user.sendMessage('Hunza, day 1.');
    for (let dayNumber = 2; dayNumber <= 25; dayNumber += 1) {
      await user.sendMessage(`Hunza, day ${dayNumber}.`, { conversationId });
    }
    const olderPageRoute = new Promise(resolve =>
      page.route('**/messages?cursor=*', resolve),
    );
    await openApp(user);
    await chat.openChat('Hunza');
    await expect(chat.getButton('chat:reply.regenerate')).toBeInViewport();
    const oldestLoadedMessage = chat.messages.getByText('Hunza, day 11.');
    await expect(async () => {
      await scrollToTop(page, chat);
      await expect(chat.messages).toHaveJSProperty('scrollTop', 0, {
        timeout: 500,
      });
    }).toPass();
    const positionBefore = await oldestLoadedMessage.boundingBox();

    await (await olderPageRoute).continue();

    await expect(page.getByLabel(t('chat:loadingOlder'))).toBeHidden();
    await expect(chat.messages.getByText('Hunza, day 10.')).toBeAttached();
    expect((await oldestLoadedMessage.boundingBox()).y).toBeCloseTo(
      positionBefore.y,
      -0.5,
    );
  });
});
