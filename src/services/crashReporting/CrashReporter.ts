export interface CrashReporter {
  /** Records `error` without personal data. It never throws. */
  recordError(error: unknown): void;
}
