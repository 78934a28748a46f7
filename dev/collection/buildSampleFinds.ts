import type { Find, Media } from '../../src/models/Find';
import { describeNewMedia } from '../../src/services/finds/findFiles';
import { HOUR_MS } from '../../src/utils/time';

const PLACES = {
  folly: { placeName: 'Folly Beach, SC', lat: 32.6542, lng: -79.9391 },
  edisto: { placeName: 'Edisto Beach State Park, SC', lat: 32.5033, lng: -80.2969 },
  caspersen: { placeName: 'Caspersen Beach, FL', lat: 27.0573, lng: -82.4429 },
  mcfaddin: { placeName: 'McFaddin Beach, TX', lat: 29.6667, lng: -94.0742 },
  calvert: { placeName: 'Calvert Cliffs State Park, MD', lat: 38.4033, lng: -76.4083 },
  unknown: { placeName: null, lat: null, lng: null },
};

type Sample = [keyof typeof PLACES, sizeMm: number | null, Media['type'][], note: string];

const SAMPLES: Sample[] = [
  ['folly', 32, ['photo', 'photo', 'video'], 'In the shell line below the pier.'],
  ['folly', 58, ['video'], 'Rolled in with the first waves after low tide.'],
  ['edisto', 21, ['photo'], ''],
  ['caspersen', null, ['photo'], 'Measure it at home.'],
  ['caspersen', 44, ['photo', 'photo'], 'Mako? The root is complete.'],
  ['caspersen', 14, ['photo'], ''],
  ['mcfaddin', 27.5, ['photo'], 'The morning after a storm.'],
  ['unknown', 19, ['photo'], "From Grandad's jar."],
  ['calvert', 36, ['photo'], 'Sand tiger, with both cusplets.'],
  ['calvert', 9, ['photo'], ''],
  ['folly', 24, ['photo'], ''],
  ['edisto', 17, ['photo'], 'Lemon shark.'],
];

export const SAMPLE_COUNT = SAMPLES.length;

const SPREAD_DEGREES = 0.01;
const RECENT_INTERVAL_MS = 7.3 * HOUR_MS;

/** Repeats SAMPLES with other dates, sizes and positions. The newest is an hour before `nowMs`. */
export function buildSampleFinds(count: number, nowMs: number): Find[] {
  return Array.from({ length: count }, (_, index) => {
    const [placeKey, sizeMm, mediaTypes, note] = SAMPLES[index % SAMPLE_COUNT];
    const { placeName, lat, lng } = PLACES[placeKey];
    const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    // Quadratic at first, so that a dozen finds span weeks and thousands span years.
    const ageMs = HOUR_MS + (Math.min(index, SAMPLE_COUNT) ** 2 + index) * RECENT_INTERVAL_MS;
    const createdAt = new Date(nowMs - ageMs).toISOString();
    return {
      id,
      createdAt,
      lat: lat && lat + SPREAD_DEGREES * Math.sin(index * 1.7),
      lng: lng && lng + SPREAD_DEGREES * Math.sin(index * 2.9),
      placeName,
      sizeMm: sizeMm && sizeMm + (Math.floor(index / SAMPLE_COUNT) % 23),
      note,
      detectionConfidence: lat && 0.94 - (index % 7) * 0.04,
      updatedAt: createdAt,
      media: mediaTypes.map((type, order) => {
        const source =
          type === 'photo'
            ? { type, uri: 'sample.jpg', width: 560, height: 560, durationSec: null }
            : { type, uri: 'sample.webm', width: 400, height: 400, durationSec: 4 };
        return describeNewMedia(id, source, order);
      }),
    };
  });
}
