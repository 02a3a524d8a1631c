const fs = require('node:fs');
const { parseEnv } = require('node:util');

const { resolveProjectPath } = require('./paths');

const DEFAULT_DATABASE_URL = 'postgres://localhost/khayal_dev';

/** Returns the variables of `.env`, overridden by those of the process. */
function readEnvironment() {
  const filePath = resolveProjectPath('.env');
  const fileVariables = fs.existsSync(filePath)
    ? parseEnv(fs.readFileSync(filePath, 'utf8'))
    : {};
  return {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    ...fileVariables,
    ...process.env,
  };
}

module.exports = { readEnvironment };
