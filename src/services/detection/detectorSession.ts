import type { InferenceSession, TensorConstructor } from 'onnxruntime-common';

import type { InputFrame } from './inputFrame';

const CHANNEL_COUNT = 3;

/** The loaded model. */
export interface DetectorSession {
  /** Resolves to rows of left, top, right and bottom in pixels of `frame`, then confidence. */
  run(frame: InputFrame): Promise<Float32Array>;
  release(): Promise<void>;
}

/** Wraps a session of any ONNX Runtime package; `Tensor` must come from the same package. */
export function createDetectorSession(
  session: Pick<InferenceSession, 'run' | 'release'>,
  Tensor: TensorConstructor,
): DetectorSession {
  return {
    async run({ pixels, width, height }) {
      const image = new Tensor('uint8', pixels, [1, height, width, CHANNEL_COUNT]);
      const { detections } = await session.run({ image });
      if (detections?.type !== 'float32') {
        throw new Error('The model has no float32 output named "detections"');
      }
      return detections.data as Float32Array;
    },
    release: () => session.release(),
  };
}
