/** Runs the model off the page's thread. It answers each message on the port that came with it. */
import mjsUrl from 'onnxruntime-web/ort-wasm-simd-threaded.mjs?url';
import wasmUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import {
  createDetectorSession,
  type DetectorSession,
  type InputFrame,
} from '../../src/services/detection';

export type WorkerRequest = { modelUrl: string } | { frame: InputFrame };
export type WorkerReply = { rows: Float32Array } | { error: string };

env.wasm.wasmPaths = { wasm: wasmUrl, mjs: mjsUrl };

let session: DetectorSession;

async function handleRequest(request: WorkerRequest): Promise<Float32Array> {
  if ('frame' in request) {
    return session.run(request.frame);
  }
  session = createDetectorSession(await InferenceSession.create(request.modelUrl), Tensor);
  return new Float32Array();
}

self.addEventListener('message', async ({ data, ports: [port] }: MessageEvent<WorkerRequest>) => {
  const reply: WorkerReply = await handleRequest(data).then(
    rows => ({ rows }),
    error => ({ error: String(error) }),
  );
  port.postMessage(reply);
});
