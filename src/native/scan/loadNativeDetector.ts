import { CachesDirectoryPath, copyFileAssets, MainBundlePath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createDetectorSession, type DetectorSession } from '../../services/detection';

const MODEL_FILE_NAME = 'tooth-detector.onnx';

/** The runtime needs a file path: it drops the session's options when it is given bytes. */
async function prepareModelFile(): Promise<string> {
  if (Platform.OS === 'ios') {
    return `${MainBundlePath}/${MODEL_FILE_NAME}`;
  }
  // An Android asset has no path. The model is small, so every load overwrites its copy,
  // which therefore can be neither stale after an update nor left incomplete.
  const path = `${CachesDirectoryPath}/${MODEL_FILE_NAME}`;
  await copyFileAssets(MODEL_FILE_NAME, path);
  return path;
}

export async function loadNativeDetector(): Promise<DetectorSession> {
  // The import installs native bindings and can throw, which must not stop the app's launch.
  const { InferenceSession, Tensor } = await import('onnxruntime-react-native');
  const session = await InferenceSession.create(await prepareModelFile(), {
    // Plain 'cpu' turns the memory arena off, and every frame would allocate again.
    executionProviders: [{ name: 'cpu', useArena: true }],
  });
  return createDetectorSession(session, Tensor);
}
