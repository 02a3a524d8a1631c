const { seedContent } = require('./seedContent');

const TEST_ACCOUNTS = {
  free: { email: 'free@example.com', description: 'Free, empty' },
  allInOne: {
    email: 'allinone@example.com',
    description: 'All-in-One, with content',
    plan: 'allinone',
  },
  owner: {
    email: 'owner@example.com',
    description: 'Business owner',
    plan: 'business',
  },
  member: { email: 'member@example.com', description: 'Business member' },
};

/** Creates `TEST_ACCOUNTS`, with content only from capabilities on a stand-in. */
async function seedTestAccounts({ createUser, simulatedCapabilities }) {
  await createUser(TEST_ACCOUNTS.free);

  const owner = await createUser(TEST_ACCOUNTS.owner);
  await owner.addTeamMember(await createUser(TEST_ACCOUNTS.member));

  await seedContent(await createUser(TEST_ACCOUNTS.allInOne), capability =>
    simulatedCapabilities.includes(capability),
  );
}

module.exports = { TEST_ACCOUNTS, seedTestAccounts };
