const { randomBytes } = require('node:crypto');
const fs = require('node:fs/promises');
const os = require('node:os');
const pg = require('pg');

const { SetupError } = require('./SetupError');
const { readEnvironment } = require('./environment');

const MAINTENANCE_DATABASE = 'postgres';
const UNDEFINED_DATABASE_CODE = '3D000';

// Like libpq and SQLx, connect as the operating system user when USER is unset.
pg.defaults.user ||= os.userInfo().username;

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Calls `callback` with a connected `pg.Client`, and closes it afterwards. */
async function withConnection(databaseUrl, callback) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

function executeSql(databaseUrl, sql) {
  return withConnection(databaseUrl, client => client.query(sql));
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await executeSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE_CODE) {
      throw error;
    }
    const databaseName = decodeURI(new URL(databaseUrl).pathname.slice(1));
    await executeSql(
      replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`,
    );
  }
}

/** Resolves with `DATABASE_URL`, after creating its database if necessary. */
async function prepareDatabase() {
  const databaseUrl = readEnvironment().DATABASE_URL;
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    // A refused connection to several addresses has a code but no message.
    const reason = error.message || error.code;
    throw new SetupError(
      `PostgreSQL is unavailable (${reason}). Start it, or set DATABASE_URL in .env with a role that can create databases.`,
    );
  }
  return databaseUrl;
}

async function dropDatabase(databaseName) {
  await executeSql(
    readEnvironment().DATABASE_URL,
    `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`,
  );
}

/**
 * Creates an empty database on the server of `DATABASE_URL`. Under
 * `runIsolated`, its name is first appended to `KHAYAL_DATABASE_LIST_PATH`.
 */
async function createTemporaryDatabase() {
  const databaseUrl = await prepareDatabase();
  const databaseName = `khayal_test_${randomBytes(6).toString('hex')}`;
  const { KHAYAL_DATABASE_LIST_PATH } = process.env;
  if (KHAYAL_DATABASE_LIST_PATH) {
    await fs.appendFile(KHAYAL_DATABASE_LIST_PATH, `${databaseName}\n`);
  }
  await executeSql(databaseUrl, `CREATE DATABASE ${databaseName}`);
  return {
    url: replaceDatabaseName(databaseUrl, databaseName),
    drop: () => dropDatabase(databaseName),
  };
}

/**
 * Calls `callback` while no other client of the PostgreSQL server holds
 * `lockName`. Advisory locks are per database, so all clients take them in one.
 */
function withServerLock(databaseUrl, lockName, callback) {
  const lockDatabaseUrl = replaceDatabaseName(
    databaseUrl,
    MAINTENANCE_DATABASE,
  );
  return withConnection(lockDatabaseUrl, async client => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [lockName]);
    return callback();
  });
}

module.exports = {
  createTemporaryDatabase,
  dropDatabase,
  executeSql,
  prepareDatabase,
  withConnection,
  withServerLock,
};
