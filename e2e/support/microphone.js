import fs from 'node:fs/promises';
import path from 'node:path';

import { renderSpeech } from '../../dev/providers/content/speech';
import { resolveProjectPath } from '../../dev/stack/paths';

export const MICROPHONE_AUDIO_PATH = resolveProjectPath('out/microphone.wav');

/** Writes the loop that Chromium records. Its silence ends a hands-free turn. */
export async function writeMicrophoneAudio() {
  await fs.mkdir(path.dirname(MICROPHONE_AUDIO_PATH), { recursive: true });
  await fs.writeFile(
    MICROPHONE_AUDIO_PATH,
    renderSpeech(4, { trailingSilenceSeconds: 4 }),
  );
}
