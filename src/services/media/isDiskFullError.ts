/** POSIX and SQLite wording, and the code of Cocoa's NSFileWriteOutOfSpaceError. */
const DISK_FULL_PATTERN = /ENOSPC|no space left|disk is full|SQLITE_FULL|NSCocoaErrorDomain:640/i;

export function isDiskFullError(error: unknown): boolean {
  const { code, message } = (error ?? {}) as { code?: unknown; message?: unknown };
  return DISK_FULL_PATTERN.test(`${code} ${message}`);
}
