import { copyFileAssets } from '@dr.pogodin/react-native-fs';
import { InferenceSession } from 'onnxruntime-react-native';
import { Platform } from 'react-native';
import { loadNativeDetector } from '../../../src/native/scan/loadNativeDetector';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  MainBundlePath: '/Toothline.app',
  copyFileAssets: jest.fn(async () => {}),
}));
jest.mock('onnxruntime-react-native', () => ({
  InferenceSession: { create: jest.fn(async () => ({})) },
}));

afterEach(() => jest.clearAllMocks());

test.each([
  { platform: 'ios', expectedPath: '/Toothline.app/tooth-detector.onnx' },
  { platform: 'android', expectedPath: '/cache/tooth-detector.onnx' },
] as const)('$platform loads the model from a local file', async ({ platform, expectedPath }) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await loadNativeDetector();

  expect(InferenceSession.create).toHaveBeenCalledWith(expectedPath, expect.anything());
});

test("Android replaces its copy at every load, so an update's model is the one that runs", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await loadNativeDetector();
  await loadNativeDetector();

  const expectedCall = ['tooth-detector.onnx', '/cache/tooth-detector.onnx'];
  expect(jest.mocked(copyFileAssets).mock.calls).toEqual([expectedCall, expectedCall]);
});
