const fs = require('node:fs');
const path = require('node:path');
const { isDeepStrictEqual, parseArgs } = require('node:util');

const { SetupError } = require('../dev/stack/SetupError');
const {
  createTemporaryDatabase,
  executeSql,
} = require('../dev/stack/database');
const { resolveProjectPath } = require('../dev/stack/paths');
const { readCommandOutput, runCommand } = require('../dev/stack/processes');
const { buildServer, runCargo } = require('../dev/stack/server');
const { withTemporaryDirectory } = require('../dev/support/temporaryDirectory');
const { runScript } = require('./runScript');

const OPENAPI_PATH = 'server/openapi.json';

async function applyMigrations(databaseUrl) {
  const directory = resolveProjectPath('server/migrations');
  for (const fileName of fs.readdirSync(directory).sort()) {
    const sql = fs.readFileSync(path.join(directory, fileName), 'utf8');
    await executeSql(databaseUrl, sql);
  }
}

async function generateQueryMetadata(outputPath) {
  fs.mkdirSync(outputPath);
  const database = await createTemporaryDatabase();
  try {
    await applyMigrations(database.url);
    // The query macros write metadata only when Cargo recompiles the crate.
    const now = new Date();
    fs.utimesSync(resolveProjectPath('server/src/lib.rs'), now, now);
    await runCargo('check', ['--all-targets'], {
      DATABASE_URL: database.url,
      SQLX_OFFLINE: 'false',
      SQLX_OFFLINE_DIR: outputPath,
    });
  } finally {
    await database.drop();
  }
}

async function generateOpenApiDocument(outputPath) {
  const binaryPath = await buildServer();
  fs.writeFileSync(
    outputPath,
    await readCommandOutput(binaryPath, ['openapi']),
  );
}

function generateApiTypes(outputPath) {
  return runCommand('openapi-typescript', [OPENAPI_PATH, '-o', outputPath]);
}

/** In dependency order: each generator reads the previous one's output. */
const GENERATORS = {
  'server/.sqlx': generateQueryMetadata,
  [OPENAPI_PATH]: generateOpenApiDocument,
  'src/api/schema.d.ts': generateApiTypes,
};

/** Returns a file's text, a directory's entries with their content, or null. */
function readContent(entryPath) {
  if (!fs.existsSync(entryPath)) {
    return null;
  }
  if (fs.statSync(entryPath).isFile()) {
    return fs.readFileSync(entryPath, 'utf8');
  }
  return fs
    .readdirSync(entryPath)
    .sort()
    .map(name => [name, readContent(path.join(entryPath, name))]);
}

runScript(async () => {
  const { values: flags } = parseArgs({
    options: { check: { type: 'boolean' } },
  });
  await withTemporaryDirectory(async outputDirectory => {
    for (const [relativePath, generateOutput] of Object.entries(GENERATORS)) {
      const committedPath = resolveProjectPath(relativePath);
      const outputPath = path.join(
        outputDirectory,
        path.basename(relativePath),
      );
      await generateOutput(outputPath);

      if (
        isDeepStrictEqual(readContent(outputPath), readContent(committedPath))
      ) {
        console.log(`${relativePath} is current.`);
      } else if (flags.check) {
        throw new SetupError(`${relativePath} is stale. Run npm run generate.`);
      } else {
        fs.rmSync(committedPath, { recursive: true, force: true });
        fs.cpSync(outputPath, committedPath, { recursive: true });
        console.log(`Updated ${relativePath}.`);
      }
    }
  });
});
