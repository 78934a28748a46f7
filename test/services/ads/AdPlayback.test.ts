import { AdPlayback } from '../../../src/services/ads/AdPlayback';

beforeEach(() => jest.useFakeTimers());

function startPlayback() {
  const onStart = jest.fn();
  const playback = new AdPlayback({ videoUrl: 'unused', onStart });
  playback.reportProgress(1);
  return { playback, onStart };
}

test('close after the end is completed', async () => {
  const { playback } = startPlayback();

  playback.reportEnd();
  playback.close();
  jest.runAllTimers();

  await expect(playback.result).resolves.toBe('completed');
});

test('an end event just after close is completed', async () => {
  const { playback } = startPlayback();

  playback.close();
  jest.advanceTimersByTime(100);
  playback.reportEnd();

  await expect(playback.result).resolves.toBe('completed');
});

test('close before the end is dismissed', async () => {
  const { playback } = startPlayback();

  playback.close();
  jest.advanceTimersByTime(1000);
  playback.reportEnd();

  await expect(playback.result).resolves.toBe('dismissed');
});

test('progress events at one position count as a stall', async () => {
  const { playback } = startPlayback();

  for (let second = 0; second < 10; second++) {
    playback.reportProgress(1);
    jest.advanceTimersByTime(1000);
  }

  await expect(playback.result).rejects.toThrow('no progress');
});

test('a paused video does not stall', async () => {
  const { playback } = startPlayback();

  playback.setPaused(true);
  jest.advanceTimersByTime(60_000);
  playback.setPaused(false);
  playback.reportEnd();

  await expect(playback.result).resolves.toBe('completed');
});

test('an end event without playback is a failure', async () => {
  const playback = new AdPlayback({ videoUrl: 'unused' });

  playback.reportEnd();

  await expect(playback.result).rejects.toThrow('without playing');
});

test('onStart is called once', () => {
  const { playback, onStart } = startPlayback();

  playback.reportProgress(2);

  expect(onStart).toHaveBeenCalledTimes(1);
});
