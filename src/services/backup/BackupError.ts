export type BackupErrorReason =
  | 'cancelled'
  | 'damaged'
  | 'encrypted'
  | 'newerFormat'
  | 'noSpace'
  | 'notBackup'
  | 'tooManyFinds'
  | 'unsafePath';

/** An expected failure, which has its own message for the user and is no crash report. */
export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    /** For `noSpace`, how much the user must free. */
    readonly shortfallBytes?: number,
  ) {
    super(`Backup or restore stopped with reason "${reason}"`);
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new BackupError('cancelled');
  }
}
