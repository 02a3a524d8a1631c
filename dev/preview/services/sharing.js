import { ServiceError } from '../../../src/services/ServiceError';
import { recordSystemEvent } from '../systemEvents';
import { downloadBlob } from './download';
import { permissions } from './permissions';

function saveToDownloads(uri, name) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
}

export const clipboard = {
  copyText(text) {
    recordSystemEvent('copy', { text });
    navigator.clipboard
      .writeText(text)
      .catch(error => console.warn('Clipboard write failed', error));
  },
};

export const mediaLibrary = {
  async save({ uri, kind, name }) {
    const status = await permissions.request('photoLibrary');
    if (kind !== 'audio' && status !== 'granted') {
      throw new ServiceError('permission_denied');
    }
    saveToDownloads(uri, name);
    recordSystemEvent('save', { uri, kind, name });
    return true;
  },
};

export const sharing = {
  async shareText(text) {
    recordSystemEvent('share', { text });
  },

  async shareFile({ uri, name, type }) {
    recordSystemEvent('share', { uri, name, mimeType: type });
  },

  async shareDownload({ url, headers, name, type }) {
    const uri = URL.createObjectURL(await downloadBlob({ url, headers }));
    recordSystemEvent('share', { uri, name, mimeType: type });
  },
};
