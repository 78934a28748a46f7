import type { CapturedMedia } from '../../src/models/CapturedMedia';

interface LoadedMedia extends Pick<CapturedMedia, 'width' | 'height' | 'durationSec'> {
  element: HTMLImageElement | HTMLVideoElement;
}

/** Decodes a photo, or a video up to its first frame. */
export async function loadMediaElement({
  type,
  uri,
}: Pick<CapturedMedia, 'type' | 'uri'>): Promise<LoadedMedia> {
  if (type === 'photo') {
    const element = Object.assign(new Image(), { src: uri });
    await element.decode();
    return {
      element,
      width: element.naturalWidth,
      height: element.naturalHeight,
      durationSec: null,
    };
  }
  const element = Object.assign(document.createElement('video'), { src: uri, muted: true });
  await new Promise((resolve, reject) => {
    // Chromium has no frame to draw at "loadeddata" until the element seeks or plays.
    element.onloadeddata = () => (element.currentTime = 0);
    element.onseeked = resolve;
    element.onerror = () => reject(new Error('The browser cannot decode this video'));
  });
  const durationSec = Number.isFinite(element.duration) ? element.duration : null;
  return { element, width: element.videoWidth, height: element.videoHeight, durationSec };
}
