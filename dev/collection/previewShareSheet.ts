import type { ShareSheet } from '../../src/services/export/ShareSheet';
import { defineControl, logEvent } from '../controls/previewControls';
import { getCacheFileName } from './previewFileStore';

const shareControl = defineControl({
  id: 'shareSheet',
  group: 'Collection',
  label: 'Share sheet',
  options: ['download', 'cancelled', 'failure'],
});

/** Downloads the shared file and logs the message. */
export const previewShareSheet: ShareSheet = {
  async shareContent({ file, message }) {
    if (shareControl.getValue() === 'failure') {
      throw new Error('Simulated share failure');
    }
    if (shareControl.getValue() === 'cancelled') {
      return false;
    }
    if (file) {
      const fileName = getCacheFileName(file.uri) ?? 'toothline';
      Object.assign(document.createElement('a'), { href: file.uri, download: fileName }).click();
      logEvent(`Shared ${fileName}`);
    }
    if (message !== undefined) {
      logEvent(`Shared "${message}"`);
    }
    return true;
  },
};
