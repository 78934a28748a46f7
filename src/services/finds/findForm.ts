import { type Find, MAX_NOTE_LENGTH, MAX_PLACE_NAME_LENGTH } from '../../models/Find';
import type { Units } from '../../models/Settings';
import type { Formatter } from '../formatting/createFormatter';
import { convertSize, type ParsedSize, parseSize } from './toothSize';
import { type DraftMedia, isStoredMedia } from './writeFind';

export interface FindFormValues {
  /** Null until the user types, while the field shows the stored or automatic name. */
  placeName: string | null;
  size: string;
  note: string;
  /** Null until the user picks a time, while the field shows `getDefaultTime`. */
  createdAt: string | null;
}

export type FindFormErrors = Partial<Record<keyof FindFormValues, string>>;

interface FindForm {
  initialValues: FindFormValues;
  validateValues(values: FindFormValues): FindFormErrors;
  /** The stored time, or else when the first of `media` was taken, or else now. */
  getDefaultTime(media: DraftMedia[]): string;
  /** `values` must be valid. `defaults` apply where the user entered nothing. */
  readFields(
    values: FindFormValues,
    defaults: Pick<Find, 'placeName' | 'createdAt'>,
  ): Pick<Find, 'placeName' | 'sizeMm' | 'note' | 'createdAt'>;
}

/** The rules of the Save Find form, for editing `find` or else for a new find at `nowMs`. */
export function createFindForm(
  find: Find | undefined,
  nowMs: number,
  units: Units,
  formatter: Formatter,
): FindForm {
  const storedSizeMm = find?.sizeMm ?? null;
  const initialValues: FindFormValues = {
    placeName: null,
    size: storedSizeMm === null ? '' : formatter.formatNumber(convertSize(storedSizeMm, units)),
    note: find?.note ?? '',
    createdAt: null,
  };

  // The initial text is rounded, so parsing it would change the stored size.
  const readSize = (text: string): ParsedSize =>
    text === initialValues.size ? { sizeMm: storedSizeMm } : parseSize(text, units);

  return {
    initialValues,

    getDefaultTime([first]) {
      const takenAtMs = (first && !isStoredMedia(first) ? first.takenAtMs : undefined) ?? nowMs;
      // A video without a date reports 1904, and a camera's clock can be ahead.
      const timeMs = takenAtMs > 0 ? Math.min(takenAtMs, nowMs) : nowMs;
      return find?.createdAt ?? new Date(timeMs).toISOString();
    },

    validateValues({ placeName, size, note }) {
      const errors: FindFormErrors = {};
      const sizeError = readSize(size).error;
      if (sizeError !== undefined) {
        errors.size = sizeError;
      }
      if (placeName !== null && placeName.trim().length > MAX_PLACE_NAME_LENGTH) {
        errors.placeName = `A place name holds up to ${MAX_PLACE_NAME_LENGTH} characters.`;
      }
      if (note.length > MAX_NOTE_LENGTH) {
        errors.note = `A note holds up to ${MAX_NOTE_LENGTH} characters. This one has ${note.length}.`;
      }
      return errors;
    },

    readFields({ placeName, size, note, createdAt }, defaults) {
      const parsedSize = readSize(size);
      if (parsedSize.error !== undefined) {
        throw new Error('readFields was called with an invalid size');
      }
      return {
        placeName: placeName === null ? defaults.placeName : placeName.trim() || null,
        sizeMm: parsedSize.sizeMm,
        note: note.trim(),
        createdAt: createdAt ?? defaults.createdAt,
      };
    },
  };
}
