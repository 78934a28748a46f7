import type { Formatter } from '../formatting/createFormatter';
import { isDiskFullError } from '../media/isDiskFullError';
import { BackupError, type BackupErrorReason } from './BackupError';
import { MAX_FIND_COUNT } from './backupFormat';

const BYTES_PER_MB = 1e6;
const MB_PER_GB = 1000;

export interface FailureText {
  title: string;
  message: string;
}

/** "12 MB" or "1.3 GB", rounded up. Both systems show storage in decimal units. */
export function formatBytes(byteCount: number, formatter: Formatter): string {
  const sizeMb = Math.max(1, Math.ceil(byteCount / BYTES_PER_MB));
  return sizeMb < MB_PER_GB
    ? `${formatter.formatNumber(sizeMb)} MB`
    : `${formatter.formatNumber(Math.ceil((sizeMb * 10) / MB_PER_GB) / 10)} GB`;
}

/** "Jan 10, 2027". */
export function formatBackupDate(timestamp: string, formatter: Formatter): string {
  const options = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  return formatter.formatDate(Date.parse(timestamp), options);
}

export function formatMediaCount(count: number, formatter: Formatter): string {
  return formatter.formatCount(count, 'photo or video', 'photos and videos');
}

/** Null for an unexpected error, which has no cause that the user can act on. */
export function describeFailure(error: unknown, formatter: Formatter): FailureText | null {
  const failure = isDiskFullError(error) ? new BackupError('noSpace') : error;
  if (!(failure instanceof BackupError)) {
    return null;
  }
  const { reason, shortfallBytes } = failure;
  const shortfall = shortfallBytes ? formatBytes(shortfallBytes, formatter) : 'some space';
  const texts: Record<BackupErrorReason, FailureText | null> = {
    cancelled: null,
    damaged: {
      title: 'This file is damaged',
      message: "It is incomplete, or it isn't a zip. Download or copy the backup again.",
    },
    encrypted: {
      title: 'This zip has a password',
      message: 'Unzip it on a computer, then zip it again without a password.',
    },
    newerFormat: {
      title: 'Update Toothline first',
      message: 'A newer version of Toothline made this backup.',
    },
    noSpace: {
      title: 'Not enough space',
      message: `Free up ${shortfall} on this phone, then try again.`,
    },
    notBackup: {
      title: "This isn't a Toothline backup",
      message: 'Look for a file whose name starts with “Toothline-backup”.',
    },
    tooManyFinds: {
      title: 'Too many finds',
      message: `A backup can hold up to ${formatter.formatCount(MAX_FIND_COUNT, 'find')}.`,
    },
    unsafePath: {
      title: "This zip isn't safe to open",
      message: 'It tries to put files outside its own folder, which a Toothline backup never does.',
    },
  };
  return texts[reason];
}
