import { resolve } from 'node:path';

import { InferenceSession, Tensor } from 'onnxruntime-node';

import { createDetectorSession, type DetectorSession } from '../../src/services/detection';

/** npm runs every script and test from the repository's root. */
export const MODEL_PATH = resolve('assets/models/tooth-detector.onnx');

/** Loads the shipped model. A `threadCount` of 0 uses every core. */
export async function loadNodeDetectorSession(threadCount = 1): Promise<DetectorSession> {
  const session = await InferenceSession.create(MODEL_PATH, { intraOpNumThreads: threadCount });
  return createDetectorSession(session, Tensor);
}
