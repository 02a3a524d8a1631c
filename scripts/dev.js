const fs = require('node:fs');
const { parseArgs } = require('node:util');

const {
  TEST_ACCOUNTS,
  seedTestAccounts,
} = require('../dev/accounts/testAccounts');
const {
  createServerBackend,
  startStandaloneBackend,
} = require('../dev/stack/backends');
const { prepareDatabase } = require('../dev/stack/database');
const { readEnvironment } = require('../dev/stack/environment');
const { resolveProjectPath } = require('../dev/stack/paths');
const { hasFfmpeg, requireFreePort } = require('../dev/stack/prerequisites');
const { startProcess } = require('../dev/stack/processes');
const { buildServer } = require('../dev/stack/server');
const { startStack } = require('../dev/stack/startStack');
const { runScript } = require('./runScript');

const STATE_DIRECTORY = resolveProjectPath('.dev');
// Metro's dev server calls Promise.withResolvers, which Node 20 lacks.
const CAN_RUN_METRO = 'withResolvers' in Promise;

async function readPorts(environment) {
  async function readPort(variableName, defaultPort) {
    const port = Number(environment[variableName] || defaultPort);
    await requireFreePort(port, variableName);
    return port;
  }
  return {
    preview: await readPort('PREVIEW_PORT', 5173),
    api: await readPort('API_PORT', 8443),
    control: await readPort('STAND_IN_PORT', 8444),
    metro: CAN_RUN_METRO ? await readPort('RCT_METRO_PORT', 8081) : null,
  };
}

function printServerProblem({ level, fields: { message, ...details } }) {
  if (level === 'WARN' || level === 'ERROR') {
    console.warn(`khayal-server ${level}: ${message}`, JSON.stringify(details));
  }
}

function printMail({ to, subject, code }) {
  console.log(
    code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}`,
  );
}

function printSummary({ previewUrl }, ports) {
  const metroStatus = ports.metro
    ? `http://localhost:${ports.metro}`
    : `skipped on Node ${process.versions.node}; phone builds need Node 24`;
  const accountLines = Object.values(TEST_ACCOUNTS).map(
    ({ email, description }) => `  ${email.padEnd(22)} ${description}`,
  );
  console.log(`
Khayal is running. Ctrl-C stops it.

  Preview  ${previewUrl}
  API      https://localhost:${ports.api}
  Metro    ${metroStatus}

Sign in with any address or a test account. The code appears here and beside the preview.

${accountLines.join('\n')}
`);
}

async function prepareServerBackend(settings) {
  await prepareDatabase();
  const binaryPath = await buildServer();
  return createServerBackend({
    binaryPath,
    settings,
    onLogEntry: printServerProblem,
  });
}

function startMetro(port) {
  const metroArguments = ['start', '--no-interactive', `--port=${port}`];
  // Standard output carries a banner and progress; errors go to standard error.
  const stdio = ['ignore', 'ignore', 'inherit'];
  return startProcess('react-native', metroArguments, { stdio });
}

/** Resolves on SIGINT or SIGTERM, and rejects if the server exits by itself. */
function waitForShutdown({ failure }) {
  return new Promise((resolve, reject) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
    failure?.then(reject);
  });
}

runScript(async () => {
  const { values: flags } = parseArgs({
    options: { standalone: { type: 'boolean' } },
  });
  const environment = readEnvironment();
  const ports = await readPorts(environment);
  const isFirstRun = !fs.existsSync(STATE_DIRECTORY);
  const stack = await startStack({
    stateDirectory: STATE_DIRECTORY,
    startBackend: flags.standalone
      ? startStandaloneBackend
      : await prepareServerBackend(environment),
    ports,
    preview: {},
  });
  const metro = ports.metro && startMetro(ports.metro);

  try {
    if (!hasFfmpeg()) {
      const features = flags.standalone ? 'video' : 'voice and video';
      console.warn(`FFmpeg is not on PATH. Install it to enable ${features}.`);
    }
    if (!stack.backend.hasUsers) {
      console.log('Creating the test accounts.');
      await seedTestAccounts({
        createUser: stack.createUser,
        simulatedCapabilities: stack.backend.simulatedCapabilities,
      });
      stack.mailbox.clearMessages();
    } else if (isFirstRun) {
      console.warn(
        "The database has accounts whose media is not in this checkout's .dev directory. For new test accounts, set DATABASE_URL in .env to an unused database name.",
      );
    }
    stack.providers.isPaced = true;
    stack.mailbox.on('message', printMail);
    printSummary(stack, ports);
    await waitForShutdown(stack.backend);
  } finally {
    stack.providers.reset();
    await Promise.all([stack.stop(), metro?.stop()]);
  }
});
