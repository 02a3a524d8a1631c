const fs = require('node:fs');
const path = require('node:path');

const { SetupError } = require('../dev/stack/SetupError');
const { PROJECT_DIRECTORY, resolveProjectPath } = require('../dev/stack/paths');
const { readCommandOutput, runCommand } = require('../dev/stack/processes');
const { runScript } = require('./runScript');

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = resolveProjectPath('out/native');
const MAX_BYTECODE_MEGABYTES = 8;
const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|e2e|node_modules\/(react-dom|react-native-web))\//;
const HERMES_DIRECTORIES = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

async function checkAutolinking() {
  const config = JSON.parse(
    await readCommandOutput('react-native', ['config']),
  );
  const libraries = Object.values(config.dependencies);
  for (const { name, platforms } of libraries) {
    const missingPlatform = PLATFORMS.find(platform => !platforms[platform]);
    if (missingPlatform) {
      throw new SetupError(`${name} is not autolinked for ${missingPlatform}.`);
    }
  }
  console.log(
    `${libraries.length} libraries are autolinked for both platforms.`,
  );
}

async function checkCodegen() {
  await readCommandOutput('react-native', [
    'codegen',
    '--platform=all',
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
  console.log('Codegen succeeded for both platforms.');
}

async function buildReleaseBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  await readCommandOutput('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
  return bundlePath;
}

/** Reads the module paths from Metro's source map, which has a section per module. */
function listBundledModules(bundlePath) {
  const { sections } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sections
    .flatMap(({ map }) => map.sources)
    .map(sourcePath => path.relative(PROJECT_DIRECTORY, sourcePath));
}

function checkBundledModules(platform, bundlePath) {
  const modulePaths = listBundledModules(bundlePath);
  const developmentModules = modulePaths.filter(modulePath =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  if (developmentModules.length > 0) {
    throw new SetupError(
      `The ${platform} bundle contains ${developmentModules.join(', ')}.`,
    );
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/.`);
}

async function checkBytecodeSize(platform, bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMES_DIRECTORIES[host]) {
    console.warn(
      `${platform}: not compiled; Hermes has no compiler for ${host}.`,
    );
    return;
  }
  const compilerPath = require.resolve(
    `hermes-compiler/hermesc/${HERMES_DIRECTORIES[host]}/hermesc`,
  );
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  await runCommand(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const megabytes = fs.statSync(bytecodePath).size / 1_000_000;
  const summary = `${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`;
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    throw new SetupError(`${summary} exceeds ${MAX_BYTECODE_MEGABYTES} MB.`);
  }
  console.log(`${summary}.`);
}

runScript(async () => {
  fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await checkAutolinking();
  await checkCodegen();
  for (const platform of PLATFORMS) {
    const bundlePath = await buildReleaseBundle(platform);
    checkBundledModules(platform, bundlePath);
    await checkBytecodeSize(platform, bundlePath);
  }
});
