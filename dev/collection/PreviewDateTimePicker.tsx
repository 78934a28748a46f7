import { format } from 'date-fns/format';
import type { CSSProperties, ReactNode } from 'react';
import type { DateTimePickerProps } from '../../src/services/collection/CollectionServices';
import { colors, fonts, radii, spacing } from '../../src/styles';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";

const style: CSSProperties = {
  padding: spacing.lg,
  border: 0,
  borderRadius: radii.field,
  backgroundColor: colors.surface,
  color: colors.text,
  font: `16px ${fonts.regular}`,
};

export function PreviewDateTimePicker({
  initialTimeMs,
  maxTimeMs,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <input
      type="datetime-local"
      aria-label="Choose a date and time"
      defaultValue={format(initialTimeMs, INPUT_FORMAT)}
      min="1900-01-01T00:00"
      max={format(maxTimeMs, INPUT_FORMAT)}
      required
      onChange={({ target }) => target.validity.valid && onChange(Date.parse(target.value))}
      style={style}
    />
  );
}
