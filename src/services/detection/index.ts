export { DEFAULT_SENSITIVITY, type DetectionOptions, detectTeeth } from './detectTeeth';
export { createDetectorSession, type DetectorSession } from './detectorSession';
export { estimateFocalLengthPx } from './distance';
export { type FrameSize, getInputSize, type InputFrame } from './inputFrame';
export { createTrackerState, type Track, type TrackerUpdate, updateTracks } from './tracker';
