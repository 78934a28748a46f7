import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import type { DateTimePickerProps } from '../../services/collection/CollectionServices';

function InlineWheel({ initialTimeMs, maxTimeMs, onChange }: DateTimePickerProps): ReactNode {
  const [value, setValue] = useState(() => new Date(initialTimeMs));
  return (
    <SystemPicker
      mode="datetime"
      display="spinner"
      themeVariant="light"
      value={value}
      maximumDate={new Date(maxTimeMs)}
      onValueChange={(_event, date) => {
        setValue(date);
        onChange(date.getTime());
      }}
      style={styles.wheel}
    />
  );
}

/** Android has no combined picker, so the date dialog leads to the time dialog. */
function openDialogs({ initialTimeMs, maxTimeMs, onChange, onClose }: DateTimePickerProps): void {
  const closeHandlers = { onDismiss: onClose, onError: onClose };
  DateTimePickerAndroid.open({
    ...closeHandlers,
    mode: 'date',
    value: new Date(initialTimeMs),
    maximumDate: new Date(maxTimeMs),
    onValueChange: (_dateEvent, date) =>
      DateTimePickerAndroid.open({
        ...closeHandlers,
        mode: 'time',
        value: date,
        is24Hour: uses24HourClock(),
        onValueChange: (_timeEvent, time) => {
          // The time dialog has no upper bound.
          onChange(Math.min(time.getTime(), maxTimeMs));
          onClose();
        },
      }),
  });
}

function DialogSequence(props: DateTimePickerProps): null {
  const [initialProps] = useState(props);
  useEffect(() => openDialogs(initialProps), [initialProps]);
  return null;
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'ios' ? <InlineWheel {...props} /> : <DialogSequence {...props} />;
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
