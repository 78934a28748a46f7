import { type Crashlytics, getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../../services/crashReporting/CrashReporter';
import { scrubError } from '../../services/crashReporting/scrubError';

/** Returns null in a build without Firebase's configuration files, where the library throws. */
function startCrashlytics(): Crashlytics | null {
  try {
    return getCrashlytics();
  } catch {
    return null;
  }
}

/**
 * Crashlytics has installed a handler that reports an uncaught error and then passes it to React
 * Native, whose native crash repeats the message. This one goes in front of both.
 */
function scrubUncaughtErrors(): void {
  const reportError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportError(scrubError(error), isFatal));
}

export function createNativeCrashReporter(): CrashReporter {
  const crashlytics = startCrashlytics();
  // Collection is off in debug builds, where developers need the whole error.
  if (!crashlytics?.isCrashlyticsCollectionEnabled) {
    return { recordError: error => __DEV__ && console.warn(error) };
  }
  scrubUncaughtErrors();
  // The library sends in the background and ignores its own failures.
  return { recordError: error => recordError(crashlytics, scrubError(error)) };
}
