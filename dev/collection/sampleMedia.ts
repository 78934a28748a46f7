import type { CapturedMedia } from '../../src/models/CapturedMedia';
import videoUrl from './samples/pan.webm?url';
import photoUrl0 from './samples/tooth-0.jpg?url';
import photoUrl1 from './samples/tooth-1.jpg?url';
import photoUrl2 from './samples/tooth-2.jpg?url';
import photoUrl3 from './samples/tooth-3.jpg?url';
import photoUrl4 from './samples/tooth-4.jpg?url';
import photoUrl5 from './samples/tooth-5.jpg?url';

const PHOTO_URLS = [photoUrl0, photoUrl1, photoUrl2, photoUrl3, photoUrl4, photoUrl5];

/** The first frame of the sample video. */
export const SAMPLE_POSTER_URL = photoUrl2;

/** Rendered by training/tooth_detector/samples. `index` selects a photo; there is one video. */
export function getSampleMedia(type: CapturedMedia['type'], index: number): CapturedMedia {
  return type === 'photo'
    ? {
        type,
        uri: PHOTO_URLS[index % PHOTO_URLS.length],
        width: 560,
        height: 560,
        durationSec: null,
      }
    : { type, uri: videoUrl, width: 400, height: 400, durationSec: 4 };
}
