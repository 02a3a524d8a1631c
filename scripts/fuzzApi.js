// Runs Schemathesis against a temporary server. Arguments are passed on to it.

const fs = require('node:fs');
const path = require('node:path');

const { seedContent } = require('../dev/accounts/seedContent');
const { resolveProjectPath } = require('../dev/stack/paths');
const { requireCommands } = require('../dev/stack/prerequisites');
const { startProcess } = require('../dev/stack/processes');
const { buildServer } = require('../dev/stack/server');
const { startTestStack } = require('../dev/stack/startTestStack');
const { runScript } = require('./runScript');

const OUTPUT_DIRECTORY = resolveProjectPath('out/schemathesis');
const CA_PATH = path.join(OUTPUT_DIRECTORY, 'ca.crt');

/** Resolves with the variables that `server/schemathesis.toml` refers to. */
async function createFixtures({ createUser }) {
  const user = await createUser({ plan: 'business' });
  await seedContent(user);
  const document = await user.uploadDocument();
  const member = await createUser();
  await user.addTeamMember(member);
  const voice = await user.cloneVoice('Narrator');
  const [image, reportTarget] = await user.createCreations({
    kind: 'image',
    params: { imageCount: 2 },
  });
  const reply = await user.sendMessage('Hello');
  // An edit supersedes the reply of its turn, so it gets another conversation.
  const { conversationId } = await user.sendMessage('Hello');
  const { items } = await user.request(
    'GET',
    `/conversations/${conversationId}/messages`,
  );
  return {
    TOKEN: user.token,
    SIGN_OUT_TOKEN: (await createUser()).token,
    DELETION_TOKEN: (await createUser()).token,
    DOCUMENT_ID: document.id,
    MEDIA_FILE_NAME: path.basename(image.fileUrl),
    MEMBER_ID: member.id,
    PROMPT_ID: items.find(({ role }) => role === 'user').id,
    REPLY_ID: reply.id,
    REPORT_TARGET_ID: reportTarget.id,
    VOICE_ID: voice.id,
  };
}

runScript(async () => {
  requireCommands({ schemathesis: 'Schemathesis' });
  const stack = await startTestStack({ binaryPath: await buildServer() });
  try {
    fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    fs.writeFileSync(CA_PATH, stack.certificate.ca);
    const { exitStatus } = startProcess(
      'schemathesis',
      [
        `--config-file=${resolveProjectPath('server/schemathesis.toml')}`,
        'run',
        resolveProjectPath('server/openapi.json'),
        `--url=${stack.backend.url}`,
        `--tls-verify=${CA_PATH}`,
        ...process.argv.slice(2),
      ],
      { cwd: OUTPUT_DIRECTORY, env: await createFixtures(stack) },
    );
    process.exitCode = (await exitStatus) === 0 ? 0 : 1;
  } finally {
    await stack.stop();
  }
});
