import type { ScanMode } from '../../models/Detection';
import type { Units } from '../../models/Settings';
import type { Track } from '../detection';

/** MAX_DISTANCE_M, rounded as people say it. */
const RANGE_LABELS: Record<Units, Record<ScanMode, string>> = {
  metric: { basic: '30 cm', premium: '1.2 m' },
  imperial: { basic: '12 in', premium: '4 ft' },
};

const REGION_NAMES = [
  ['top left', 'top', 'top right'],
  ['left', 'centre', 'right'],
  ['bottom left', 'bottom', 'bottom right'],
];

export function getRangeLabel(mode: ScanMode, units: Units): string {
  return RANGE_LABELS[units][mode];
}

/** Never "100%", which would promise a tooth. */
export function formatConfidence(confidence: number): string {
  return `${Math.min(99, Math.round(confidence * 100))}%`;
}

function getThirdIndex(fraction: number): number {
  return Math.min(2, Math.max(0, Math.floor(fraction * 3)));
}

/** "Possible tooth, top left, 94%", for screen readers. */
export function describeTrack({ box, confidence }: Track): string {
  const region = REGION_NAMES[getThirdIndex(box.y + box.h / 2)][getThirdIndex(box.x + box.w / 2)];
  return `Possible tooth, ${region}, ${formatConfidence(confidence)}`;
}
