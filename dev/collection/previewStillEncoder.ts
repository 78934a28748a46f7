import type { StillEncoder } from '../../src/services/media/StillEncoder';
import { loadMediaElement } from './loadMediaElement';
import { writeCacheBlob } from './previewFileStore';

export const previewStillEncoder: StillEncoder = {
  async encodeStill(source, { fileName, maxSidePx }) {
    const { element, width, height } = await loadMediaElement(source);
    const scale = Math.min(1, maxSidePx / Math.max(width, height));
    const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
    canvas.getContext('2d')?.drawImage(element, 0, 0, canvas.width, canvas.height);
    return writeCacheBlob(fileName, await canvas.convertToBlob({ type: 'image/jpeg' }));
  },
};
