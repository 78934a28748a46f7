import { type Find, MAX_NOTE_LENGTH, MAX_PLACE_NAME_LENGTH } from '../../models/Find';
import type { Units } from '../../models/Settings';
import type { Formatter } from '../formatting/createFormatter';
import { convertSize, type ParsedSize, parseSize } from './toothSize';

export interface FindFormValues {
  /** Null until the user types, while the field shows the stored or automatic name. */
  placeName: string | null;
  size: string;
  note: string;
  createdAt: string;
}

export type FindFormErrors = Partial<Record<keyof FindFormValues, string>>;

interface FindForm {
  initialValues: FindFormValues;
  validateValues(values: FindFormValues): FindFormErrors;
  /** `values` must be valid. `defaultPlaceName` applies if the user typed none. */
  readFields(
    values: FindFormValues,
    defaultPlaceName: string | null,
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
    createdAt: find?.createdAt ?? new Date(nowMs).toISOString(),
  };

  // The initial text is rounded, so parsing it would change the stored size.
  const readSize = (text: string): ParsedSize =>
    text === initialValues.size ? { sizeMm: storedSizeMm } : parseSize(text, units);

  return {
    initialValues,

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

    readFields({ placeName, size, note, createdAt }, defaultPlaceName) {
      const parsedSize = readSize(size);
      if (parsedSize.error !== undefined) {
        throw new Error('readFields was called with an invalid size');
      }
      return {
        placeName: placeName === null ? defaultPlaceName : placeName.trim() || null,
        sizeMm: parsedSize.sizeMm,
        note: note.trim(),
        createdAt,
      };
    },
  };
}
