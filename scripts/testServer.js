const { prepareDatabase, withServerLock } = require('../dev/stack/database');
const { runCargo } = require('../dev/stack/server');
const { runScript } = require('./runScript');

// `#[sqlx::test]` names each database after its test alone, so simultaneous
// runs on one PostgreSQL server would drop each other's databases.
runScript(async () => {
  const databaseUrl = await prepareDatabase();
  console.log('Acquiring the PostgreSQL lock that serializes cargo test runs.');
  await withServerLock(databaseUrl, 'khayal cargo test', () =>
    runCargo('test', process.argv.slice(2), { DATABASE_URL: databaseUrl }),
  );
});
