import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { nativeLocation } from '../../../src/native/core/nativeLocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const watchPosition = jest.mocked(Geolocation.watchPosition);

function emitFix(latitude: number, { ageMs = 0, accuracy = 5 } = {}) {
  const coords = { latitude, longitude: -79.9391, accuracy };
  watchPosition.mock.lastCall![0]({ coords, timestamp: Date.now() - ageMs } as GeolocationResponse);
}

function emitError(code: number) {
  watchPosition.mock.lastCall![1]!({ code } as GeolocationError);
}

beforeEach(() => {
  jest.useFakeTimers();
  watchPosition.mockClear();
  jest.mocked(Geolocation.clearWatch).mockClear();
});

test('it never prompts, and uses the provider that accepts the approximate permission', () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true, locationProvider: 'playServices' }),
  );
});

test('a cached fix from 300 m back is rejected for the next one', async () => {
  const position = nativeLocation.getCurrentPosition();

  emitFix(32.6542, { ageMs: 240_000 });
  emitFix(32.6569);

  expect(await position).toEqual({ lat: 32.6569, lng: -79.9391, accuracyM: 5 });
});

test('a phone whose clock is ahead gets its second fix', async () => {
  const position = nativeLocation.getCurrentPosition();

  emitFix(1, { ageMs: 600_000 });
  emitFix(2, { ageMs: 599_000 });

  expect(await position).toMatchObject({ lat: 2 });
});

test('an inaccurate fix waits for a better one', async () => {
  const position = nativeLocation.getCurrentPosition();

  emitFix(1, { accuracy: 1400 });
  emitFix(2);

  expect(await position).toMatchObject({ lat: 2 });
});

test('the best inaccurate fix is used after four seconds', async () => {
  const position = nativeLocation.getCurrentPosition();

  emitFix(1, { accuracy: 1400 });
  emitFix(2, { accuracy: 3000 });
  jest.advanceTimersByTime(4000);

  expect(await position).toMatchObject({ lat: 1 });
});

test('"position unavailable" does not end the search', async () => {
  const position = nativeLocation.getCurrentPosition();

  emitError(2);
  emitFix(1);

  expect(await position).toMatchObject({ lat: 1 });
});

test('a denied permission rejects at once', async () => {
  const position = nativeLocation.getCurrentPosition();

  emitError(1);

  await expect(position).rejects.toThrow('No fresh fix');
});

test('without a fix it times out and stops the receiver', async () => {
  const position = nativeLocation.getCurrentPosition();

  jest.advanceTimersByTime(45_000);

  await expect(position).rejects.toThrow('No fresh fix');
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('overlapping requests share one watch', async () => {
  const positions = [nativeLocation.getCurrentPosition(), nativeLocation.getCurrentPosition()];

  emitFix(1);
  await Promise.all(positions);

  expect(watchPosition).toHaveBeenCalledTimes(1);
});
