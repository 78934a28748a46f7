import type { ReactNode } from 'react';
import { IconButton } from '../common';
import { useReminderSwitch } from './useReminderSwitch';

/** Switches a favourite's reminders on and off. It is drawn for a dark bar. */
export function ReminderBell({ favouriteId }: { favouriteId: string }): ReactNode {
  const { isOn, toggleReminders } = useReminderSwitch(favouriteId);
  return (
    <IconButton
      label="Reminders"
      icon={isOn ? 'bell-ring' : 'bell-outline'}
      variant={isOn ? 'active' : 'onDark'}
      isOn={isOn}
      onPress={toggleReminders}
    />
  );
}
