import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { Recording } from '../../../src/services/scan/Camera';
import { library, startCamera } from './visionCameraMocks';

/** Returns the recording of a camera that has been asked for one, but is not reconfigured yet. */
async function requestRecording(hasAudio = true) {
  const camera = await startCamera();
  let recording!: Promise<Recording>;
  await act(async () => {
    recording = camera.startRecording({ hasAudio });
  });
  return { recording };
}

async function startRecording(hasAudio = true) {
  const { recording } = await requestRecording(hasAudio);
  await act(async () => library.props.onConfigured());
  const [onFinished, onError] = library.recorder.startRecording.mock.calls[0];
  return { ...(await recording), onFinished, onError };
}

test('a photo is a file with its upright size', async () => {
  const camera = await startCamera();

  expect(await camera.capturePhoto()).toEqual({
    type: 'photo',
    uri: 'file:///tmp/photo.jpg',
    width: 2160,
    height: 3840,
    durationSec: null,
  });
});

test('a photo releases its buffer', async () => {
  await (await startCamera()).capturePhoto();

  expect(library.photo.dispose).toHaveBeenCalledTimes(1);
});

describe('the video output', () => {
  test('is not attached while scanning', async () => {
    await startCamera();

    expect(library.props.outputs).toEqual([library.frameOutput, library.photoOutput]);
  });

  test('replaces the photo output during a recording', async () => {
    await startRecording();

    expect(library.props.outputs).toEqual([library.frameOutput, library.videoOutput]);
  });

  test.each([true, false])('has enableAudio %s as requested', async hasAudio => {
    await startRecording(hasAudio);

    expect(library.createVideoOutput).toHaveBeenCalledWith(
      expect.objectContaining({ enableAudio: hasAudio }),
    );
  });

  test('is detached after a failed recording', async () => {
    const { video, onError } = await startRecording();

    onError(new Error('Recording stopped'));
    await act(() => expect(video).rejects.toThrow('Recording stopped'));

    expect(library.props.outputs).toEqual([library.frameOutput, library.photoOutput]);
  });
});

describe('a recording', () => {
  test('fails without starting when the session is never reconfigured', async () => {
    const { recording } = await requestRecording();

    const rejection = expect(recording).rejects.toThrow('timed out');
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    await rejection;
    expect(library.recorder.startRecording).not.toHaveBeenCalled();
  });

  test('is limited to 60 s', async () => {
    await startRecording();

    expect(library.videoOutput.createRecorder).toHaveBeenCalledWith({ maxDuration: 60 });
  });

  test('gives a file with its upright size and its duration up to the stop', async () => {
    const { video, stop, onFinished } = await startRecording();
    jest.advanceTimersByTime(12_000);

    stop();
    jest.advanceTimersByTime(500);
    await act(async () => onFinished('/tmp/clip.mp4'));

    expect(await video).toEqual({
      type: 'video',
      uri: 'file:///tmp/clip.mp4',
      width: 720,
      height: 1280,
      durationSec: 12,
    });
  });

  test('stops as soon as iOS makes the app inactive', async () => {
    await startRecording();
    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    onAppStateChange('inactive');

    expect(library.recorder.stopRecording).toHaveBeenCalledTimes(1);
  });
});
