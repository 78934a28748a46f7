import { Platform } from 'react-native';
import { triggerPattern } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';
import { nativeAlerts } from '../../../src/native/scan/nativeAlerts';

const mockPlayer = { play: jest.fn(), release: jest.fn() };

jest.mock('react-native-haptic-feedback', () => ({ triggerPattern: jest.fn() }));
jest.mock('react-native-sound', () =>
  Object.assign(
    jest.fn(() => mockPlayer),
    { setCategory: jest.fn(), MAIN_BUNDLE: '/Toothline.app' },
  ),
);

afterEach(() => jest.clearAllMocks());

test("the vibration does not depend on Android's ringer mode", () => {
  nativeAlerts.vibrate();

  expect(triggerPattern).toHaveBeenCalledWith(
    expect.arrayContaining([expect.objectContaining({ type: 'continuous', intensity: 1 })]),
    expect.objectContaining({ ignoreAndroidSystemSettings: true }),
  );
});

test.each([
  { platform: 'ios', expectedArguments: ['Ambient', false] },
  { platform: 'android', expectedArguments: ['Playback', true] },
] as const)('the chime mixes with other audio on $platform', ({ platform, expectedArguments }) => {
  jest.replaceProperty(Platform, 'OS', platform);

  nativeAlerts.prepareChime();

  expect(Sound.setCategory).toHaveBeenCalledWith(...expectedArguments);
});

test('the bundled chime plays once it has loaded, and is then released', () => {
  nativeAlerts.playChime();
  const [fileName, directory, onLoad] = jest.mocked(Sound).mock.calls[0];

  onLoad!('', {});
  const [onEnd] = mockPlayer.play.mock.calls[0];
  onEnd(true);

  expect([fileName, directory]).toEqual(['chime.wav', '/Toothline.app']);
  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});
