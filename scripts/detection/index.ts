export { loadNodeDetectorSession, MODEL_PATH } from './nodeDetectorSession';
export { readInputFrame } from './readInputFrame';
