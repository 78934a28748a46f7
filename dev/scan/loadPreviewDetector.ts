import modelUrl from '../../assets/models/tooth-detector.onnx?url';
import type { DetectorSession } from '../../src/services/detection';
import { modelControl } from '../camera/cameraControls';
import type { WorkerReply, WorkerRequest } from './detectorWorker';
import { simulateDelay } from '../simulateDelay';

const SLOW_LOAD_MS = 20_000;

function sendRequest(worker: Worker, request: WorkerRequest): Promise<Float32Array> {
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    worker.onerror = event => reject(new Error(`The detector's worker failed: ${event.message}`));
    port1.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
      port1.close();
      return 'rows' in data ? resolve(data.rows) : reject(new Error(data.error));
    };
    worker.postMessage(request, [port2]);
  });
}

/** Loads the shipped model into onnxruntime-web. */
export async function loadPreviewDetector(): Promise<DetectorSession> {
  if (modelControl.getValue() === 'failing') {
    throw new Error('Simulated model failure');
  }
  if (modelControl.getValue() === 'slow') {
    await simulateDelay(SLOW_LOAD_MS);
  }
  const worker = new Worker(new URL('./detectorWorker.ts', import.meta.url), { type: 'module' });
  try {
    await sendRequest(worker, { modelUrl });
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return { run: frame => sendRequest(worker, { frame }), release: async () => worker.terminate() };
}
