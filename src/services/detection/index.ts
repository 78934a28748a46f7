export { DEFAULT_SENSITIVITY, type DetectionOptions, detectTeeth } from './detectTeeth';
export { createDetectorSession, type DetectorSession } from './detectorSession';
export { estimateFocalLengthPx, MAX_DISTANCE_M } from './distance';
export { type FrameSize, getInputSize, type InputFrame } from './inputFrame';
export {
  ALERT_COOLDOWN_MS,
  createTrackerState,
  type Track,
  type TrackerState,
  type TrackerUpdate,
  updateTracks,
} from './tracker';
