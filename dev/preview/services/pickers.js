import { runWithErrorCode } from '../../../src/services/ServiceError';
import { registerFile } from './files';
import { encodePhoto } from './photoEncoding';

function openFileDialog(accept) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function pickFile(accept, createLocalFile) {
  const file = await openFileDialog(accept);
  if (file === null) {
    return null;
  }
  return runWithErrorCode('file_unreadable', () => createLocalFile(file));
}

export const pickers = {
  pickPhoto: () => pickFile('image/*', encodePhoto),
  pickDocument: () => pickFile('.pdf,.docx,.txt', registerFile),
  pickAudio: () => pickFile('audio/*', registerFile),
};
