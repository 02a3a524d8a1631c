import { prepareDatabase } from '../../dev/stack/database';
import { buildPreview } from '../../dev/stack/preview';
import { buildServer } from '../../dev/stack/server';
import { startServiceGroup } from '../../dev/stack/startServiceGroup';
import {
  createTemporaryDirectory,
  removeDirectory,
} from '../../dev/support/temporaryDirectory';
import { writeMicrophoneAudio } from './microphone';

/** Builds the server and the preview once, and passes their paths to the workers. */
export default async function buildSharedArtifacts() {
  await prepareDatabase();
  await writeMicrophoneAudio();
  process.env.KHAYAL_SERVER_BINARY = await buildServer();

  const { stop: removeArtifacts } = await startServiceGroup(async services => {
    const buildDirectory = await createTemporaryDirectory();
    services.add({ stop: () => removeDirectory(buildDirectory) });
    await buildPreview(buildDirectory);
    process.env.KHAYAL_PREVIEW_BUILD_DIRECTORY = buildDirectory;
  });
  return removeArtifacts;
}
