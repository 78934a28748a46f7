import * as crashlytics from '@react-native-firebase/crashlytics';
import { inspect } from 'node:util';
import { createNativeCrashReporter } from '../../../src/native/premium/createNativeCrashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PRIVATE_TEXTS = ['32.6542', '-79.9391', 'behind the old pier', '101 E Arctic Ave', '/media/'];
const PRIVATE_MESSAGE = PRIVATE_TEXTS.join(', ');
const PRIVATE_PATTERN = new RegExp(PRIVATE_TEXTS.join('|'));

const crashlyticsHandler = jest.fn();
const originalHandler = ErrorUtils.getGlobalHandler();

/** Like the library, the first call replaces the global error handler. */
function configureFirebase({ isCrashlyticsCollectionEnabled = true } = {}) {
  jest.mocked(crashlytics.getCrashlytics).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return { isCrashlyticsCollectionEnabled } as crashlytics.Crashlytics;
  });
}

const serializeCalls = (mock: unknown) =>
  inspect((mock as jest.Mock).mock.calls, { depth: null, showHidden: true });

beforeEach(() => {
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(originalHandler);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe.each([
  ['a message', new Error(PRIVATE_MESSAGE)],
  ['a cause', new Error('failed', { cause: new Error(PRIVATE_MESSAGE) })],
  ['a property', Object.assign(new Error('failed'), { input: PRIVATE_MESSAGE })],
  ['a thrown string', PRIVATE_MESSAGE],
])('coordinates, notes, addresses and paths in %s', (_, error) => {
  beforeEach(() => configureFirebase());

  test('do not reach Crashlytics in a recorded error', () => {
    createNativeCrashReporter().recordError(error);

    expect(crashlytics.recordError).toHaveBeenCalledWith(expect.anything(), expect.any(Error));
    expect(serializeCalls(crashlytics.recordError)).not.toMatch(PRIVATE_PATTERN);
  });

  test('do not reach Crashlytics in an uncaught error', () => {
    createNativeCrashReporter();

    ErrorUtils.getGlobalHandler()(error, true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(expect.any(Error), true);
    expect(serializeCalls(crashlyticsHandler)).not.toMatch(PRIVATE_PATTERN);
  });
});

test('nothing is recorded without the configuration files', () => {
  jest.mocked(crashlytics.getCrashlytics).mockImplementation(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  });

  createNativeCrashReporter().recordError(new Error('failed'));

  expect(crashlytics.recordError).not.toHaveBeenCalled();
});

test('uncaught errors keep their message while collection is off', () => {
  configureFirebase({ isCrashlyticsCollectionEnabled: false });
  const error = new Error('failed');
  createNativeCrashReporter();

  ErrorUtils.getGlobalHandler()(error, true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(error, true);
});
