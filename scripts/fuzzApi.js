// Runs Schemathesis against a temporary server. Arguments are passed on to it.

const fs = require('node:fs');
const path = require('node:path');

const { seedContent } = require('../dev/accounts/seedContent');
const { createFixtureApp } = require('../dev/fuzzing/createFixtureApp');
const { resolveProjectPath } = require('../dev/stack/paths');
const { requireCommands } = require('../dev/stack/prerequisites');
const { startProcess } = require('../dev/stack/processes');
const { buildServer } = require('../dev/stack/server');
const { startServiceGroup } = require('../dev/stack/startServiceGroup');
const { startTestStack } = require('../dev/stack/startTestStack');
const { startHttpServer } = require('../dev/support/httpServer');
const { runScript } = require('./runScript');

const OUTPUT_DIRECTORY = resolveProjectPath('out/schemathesis');
const CA_PATH = path.join(OUTPUT_DIRECTORY, 'ca.crt');

/** Resolves with the variables that `schemathesis.toml` refers to. */
async function createTokens({ createUser }) {
  const user = await createUser({ plan: 'business' });
  await seedContent(user);
  await user.addTeamMember(await createUser());
  return {
    TOKEN: user.token,
    SIGN_OUT_TOKEN: (await createUser()).token,
    DELETION_TOKEN: (await createUser()).token,
  };
}

async function fuzzApi(services) {
  const stack = services.add(
    await startTestStack({ binaryPath: await buildServer() }),
  );
  const fixtureServer = services.add(
    await startHttpServer(createFixtureApp(stack)),
  );
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  fs.writeFileSync(CA_PATH, stack.certificate.ca);
  const env = {
    ...(await createTokens(stack)),
    FIXTURE_URL: fixtureServer.url,
    PYTHONDONTWRITEBYTECODE: '1',
    SCHEMATHESIS_HOOKS: resolveProjectPath('dev/fuzzing/hooks.py'),
  };
  const { exitStatus } = startProcess(
    'schemathesis',
    [
      `--config-file=${resolveProjectPath('dev/fuzzing/schemathesis.toml')}`,
      'run',
      resolveProjectPath('server/openapi.json'),
      `--url=${stack.backend.url}`,
      `--tls-verify=${CA_PATH}`,
      ...process.argv.slice(2),
    ],
    { cwd: OUTPUT_DIRECTORY, env },
  );
  process.exitCode = (await exitStatus) === 0 ? 0 : 1;
}

runScript(async () => {
  requireCommands({ schemathesis: 'Schemathesis' });
  const { stop } = await startServiceGroup(fuzzApi);
  await stop();
});
