import { CAPABILITIES } from '../providers/ProviderSimulator';
import { startTestApi } from '../testing/startTestApi';
import { TEST_ACCOUNTS, seedTestAccounts } from './testAccounts';

async function signInAfterSeeding(account, simulatedCapabilities) {
  const { createUser } = await startTestApi();
  await seedTestAccounts({ createUser, simulatedCapabilities });
  return createUser(account);
}

test('gives the All-in-One account a creation of every kind', async () => {
  const user = await signInAfterSeeding(TEST_ACCOUNTS.allInOne, CAPABILITIES);

  const { items } = await user.request('GET', '/creations');

  expect(new Set(items.map(({ kind }) => kind))).toEqual(
    new Set(['image', 'video', 'audio']),
  );
});

test('seeds nothing through a capability that a real engine serves', async () => {
  const user = await signInAfterSeeding(TEST_ACCOUNTS.allInOne, ['image']);

  const { items } = await user.request('GET', '/conversations');

  expect(items).toHaveLength(0);
});

test('puts the member account in the Business team', async () => {
  const member = await signInAfterSeeding(TEST_ACCOUNTS.member, []);

  expect(await member.getAccount()).toMatchObject({
    plan: 'business',
    role: 'member',
  });
});
